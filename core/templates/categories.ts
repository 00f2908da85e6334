import { wordsOfCode } from '../text';
import { withFallback } from '../with-fallback';

export const CATEGORIES = [
  'admin',
  'business',
  'finance',
  'personnel',
  'information',
  'production',
  'external',
] as const;

export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_LABELS = withFallback<Category, string>(
  {
    admin: 'Administration',
    business: 'Business',
    finance: 'Finance',
    personnel: 'Personnel',
    information: 'Information',
    production: 'Production',
    external: 'External customer',
  },
  wordsOfCode,
);
