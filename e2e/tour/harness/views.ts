export interface View {
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  /** Of the browser's own text size setting. */
  textScale: number;
}

const light = (width: number, height: number): View => ({ width, height, colorScheme: 'light', textScale: 1 });
const dark = (width: number, height: number): View => ({ ...light(width, height), colorScheme: 'dark' });

export const VIEWS = {
  '320': light(320, 640),
  '320-dark': dark(320, 640),
  '390': light(390, 844),
  '390-dark': dark(390, 844),
  'large-text': { ...light(390, 844), textScale: 2 },
  '820': light(820, 1180),
  '820-dark': dark(820, 1180),
  '1280': light(1280, 800),
  '1280-dark': dark(1280, 800),
} satisfies Record<string, View>;

export type ViewName = keyof typeof VIEWS;
