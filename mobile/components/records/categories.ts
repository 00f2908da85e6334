import { withFallback, type Category } from '@form-approval/core';

import { isIconName, type IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';

export interface CategoryLook {
  icon: IconName;
  tone: Tone;
}

export const CATEGORY_LOOKS = withFallback<Category, CategoryLook>(
  {
    admin: { icon: 'apartment', tone: 'accent' },
    business: { icon: 'work', tone: 'info' },
    finance: { icon: 'payments', tone: 'success' },
    personnel: { icon: 'groups', tone: 'violet' },
    information: { icon: 'computer', tone: 'teal' },
    production: { icon: 'precision-manufacturing', tone: 'warning' },
    external: { icon: 'handshake', tone: 'neutral' },
  },
  () => ({ icon: 'description', tone: 'neutral' }),
);

/** A template's own icon, or else its category's, in the category's colour: `<IconTile {...templateLook(template)} />`. */
export function templateLook({ category, icon }: { category: Category; icon?: string }): CategoryLook {
  return isIconName(icon) ? { ...CATEGORY_LOOKS[category], icon } : CATEGORY_LOOKS[category];
}
