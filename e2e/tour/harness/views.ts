import { PHONE_INSETS, type Insets } from '../../support/safe-area';

export interface View {
  width: number;
  height: number;
  insets: Insets;
  colorScheme: 'light' | 'dark';
  /** Of the browser's own text size setting. */
  textScale: number;
}

const PHONE: View = { width: 390, height: 844, insets: PHONE_INSETS, colorScheme: 'light', textScale: 1 };
const SMALL_PHONE: View = { ...PHONE, width: 320, height: 640, insets: { top: 44, bottom: 28 } };
const TABLET: View = { ...PHONE, width: 820, height: 1180, insets: { top: 24, bottom: 20 } };
const DESKTOP: View = { ...PHONE, width: 1280, height: 800, insets: { top: 0, bottom: 0 } };

const dark = (view: View): View => ({ ...view, colorScheme: 'dark' });

export const VIEWS = {
  '320': SMALL_PHONE,
  '320-dark': dark(SMALL_PHONE),
  '390': PHONE,
  '390-dark': dark(PHONE),
  'large-text': { ...PHONE, textScale: 2 },
  '820': TABLET,
  '820-dark': dark(TABLET),
  '1280': DESKTOP,
  '1280-dark': dark(DESKTOP),
} satisfies Record<string, View>;

export type ViewName = keyof typeof VIEWS;
