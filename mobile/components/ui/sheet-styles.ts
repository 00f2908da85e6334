import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export const useSheetStyles = themedStyles((colors) => ({
  panel: { borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl, backgroundColor: colors.surface },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 4,
    marginVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
}));
