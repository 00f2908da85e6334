import { Platform, type TextStyle } from 'react-native';

const light = {
  page: '#FFFFFF',
  surface: '#FFFFFF',
  raised: '#F8F9FB',
  sunken: '#F2F2F7',
  /** Grey buttons, idle chips and pressed rows. */
  fill: '#EDEDF2',
  scrim: 'rgba(0, 0, 0, 0.5)',
  rule: '#E5E5EA',
  /** The part of a route that is still ahead. */
  track: '#DADAE0',
  outline: '#8E8E93',

  text: '#11181C',
  secondary: '#3C3C43',
  muted: '#66666B',

  /** Icons, focus rings and progress. Too light for text. */
  accentMark: '#E25B21',
  /** The ground under `onAccent`. */
  accentFill: '#CC4A12',
  dangerFill: '#B91C1C',
  onAccent: '#FFFFFF',
  badge: '#11181C',

  accent: '#B8400E',
  success: '#166534',
  warning: '#854D0E',
  danger: '#B91C1C',
  info: '#0369A1',
  violet: '#6D28D9',
  teal: '#0F6A63',
  neutral: '#3C3C43',

  accentTint: '#FCEBE4',
  successTint: '#E2F4E8',
  warningTint: '#FCF2D9',
  dangerTint: '#FBE6E6',
  infoTint: '#E1F1FA',
  violetTint: '#EFE8FC',
  tealTint: '#DFF3F1',
  neutralTint: '#EDEDF2',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  page: '#040404',
  surface: '#1A1A1A',
  raised: '#1C1C1E',
  sunken: '#0F0F0F',
  fill: '#2A2A2C',
  scrim: 'rgba(0, 0, 0, 0.65)',
  rule: '#2A2A2C',
  track: '#414145',
  outline: '#8E8E93',

  text: '#ECEDEE',
  secondary: '#B8B8BD',
  muted: '#A0A0A5',

  accentMark: '#E25B21',
  accentFill: '#CC4A12',
  dangerFill: '#B91C1C',
  onAccent: '#FFFFFF',
  badge: '#11181C',

  accent: '#F07A45',
  success: '#22C55E',
  warning: '#FACC15',
  danger: '#F87171',
  info: '#38BDF8',
  violet: '#B9A2FB',
  teal: '#2DD4BF',
  neutral: '#B8B8BD',

  accentTint: '#35190D',
  successTint: '#0C2B18',
  warningTint: '#30280A',
  dangerTint: '#361818',
  infoTint: '#0E2833',
  violetTint: '#251E3A',
  tealTint: '#0B2B28',
  neutralTint: '#2A2A2C',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** A colour that is readable as text on the page and on its own tint, `${tone}Tint`. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'violet' | 'teal' | 'neutral';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, hero: 48 } as const;
export const radius = { xs: 6, sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;
export const size = { touch: 44, control: 48, footerButton: 52, gutter: 16, column: 680, narrowColumn: 440 } as const;

/** Centres a block and stops it from growing past a readable width. */
export const column = { width: '100%', maxWidth: size.column, alignSelf: 'center' } as const;

export const fontFamily = Platform.select({ web: '"Inter Variable", system-ui, sans-serif', default: 'Inter' });

export const POINTS_PER_REM = 16;

/** A font size or line height that follows the user's text size. Phones scale these by themselves; the web needs rem. */
export function textSize(points: number): number {
  return Platform.OS === 'web' ? (`${points / POINTS_PER_REM}rem` as unknown as number) : points;
}

function typeStyle(fontSize: number, lineHeight: number, fontWeight: TextStyle['fontWeight']): TextStyle {
  return { fontFamily, fontSize: textSize(fontSize), lineHeight: textSize(lineHeight), fontWeight };
}

export const typography = {
  display: typeStyle(28, 34, '700'),
  tabTitle: typeStyle(24, 30, '700'),
  title: typeStyle(22, 28, '600'),
  sheetTitle: typeStyle(20, 26, '600'),
  headerTitle: typeStyle(18, 24, '700'),
  heading: typeStyle(17, 22, '600'),
  strong: typeStyle(16, 22, '600'),
  label: typeStyle(16, 22, '500'),
  body: typeStyle(16, 24, '400'),
  callout: typeStyle(15, 22, '400'),
  smallStrong: typeStyle(14, 20, '600'),
  small: typeStyle(14, 20, '400'),
  captionStrong: typeStyle(12, 16, '600'),
  caption: typeStyle(12, 16, '400'),
};

export type TextVariant = keyof typeof typography;
