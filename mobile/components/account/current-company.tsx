import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { LabelValue } from '@/components/ui/label-value';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { api } from '@/lib/api';
import { endSession, useSession } from '@/stores/session';

import { setCompany } from './company-check';

/** The company that this device remembers. It is checked again, since it may have been suspended meanwhile. */
export function CurrentCompany({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  useQuery({
    queryKey: ['POST /company/check', code],
    async queryFn({ signal }) {
      const { active } = await api('POST /company/check', { body: { code }, signal });
      if (!active && useSession.getState().companyCode === code) endSession('suspended');
      return active;
    },
    enabled: code !== '',
    gcTime: 0,
  });
  return (
    <View style={styles.row}>
      <LabelValue label="Company">
        <Text variant="strong">{code}</Text>
      </LabelValue>
      <Button label="Change company" variant="ghost" size="small" onPress={() => setCompany(undefined)} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
}));
