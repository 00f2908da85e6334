import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Header } from '@/components/ui/header';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Select, type Option } from '@/components/ui/select';
import { showToast } from '@/components/ui/toast';
import { useForm } from '@/hooks/use-form';
import { api } from '@/lib/api';
import { apiQuery } from '@/lib/cache/queries';
import { refreshTemplates } from '@/lib/cache/templates';
import { goBack } from '@/lib/navigation';
import { updateMe } from '@/lib/session/account';
import { useMe } from '@/stores/session';

export default function CompanyScreen(): ReactElement {
  const me = useMe();
  const { name, timeZone, currency, settingsConfirmed } = me.company;
  const choices = useQuery({ ...apiQuery('GET /company/choices'), meta: { persist: false } });
  const deviceZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const form = useForm({
    initial: { timeZone, currency },
    async send(_values, body) {
      updateMe({ ...me, company: await api('PATCH /company', { body }) });
      refreshTemplates();
      showToast('Saved.');
      goBack();
    },
  });
  const [zoneField, currencyField] = [form.choice('timeZone'), form.choice('currency')];

  const footer = (
    <>
      <ErrorNotice error={form.failure} />
      <Button
        label={settingsConfirmed ? 'Save' : 'Confirm'}
        size="large"
        loading={form.sending}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen header={<Header title="Company" subtitle={name} />} footer={footer}>
      <ErrorNotice error={choices.error} onRetry={() => void choices.refetch()} />
      <Select
        label="Time zone"
        help="It decides when a day begins, for serial numbers, away dates and exports."
        options={asOptions(choices.data?.timeZones, [timeZone, deviceZone])}
        {...zoneField}
        onChange={(zone = timeZone) => zoneField.onChange(zone)}
      />
      {deviceZone !== zoneField.value && (
        <Button
          label={`Use this device's zone, ${labelOf(deviceZone)}`}
          variant="tinted"
          size="small"
          onPress={() => zoneField.onChange(deviceZone)}
        />
      )}
      <Select
        label="Currency"
        help="Amounts on new forms are in this currency."
        options={asOptions(choices.data?.currencies, [currency])}
        {...currencyField}
        onChange={(code = currency) => currencyField.onChange(code)}
      />
      {currencyField.value !== currency && (
        <Notice
          title="No amount is converted"
          message={`Forms that were sent keep their currency. The limits in the ready-made templates are scaled to ${currencyField.value}. Check the limits in any template that you have made or edited.`}
        />
      )}
      <LeaveGuard when={form.changed && !form.sending} />
    </Screen>
  );
}

/** `likelyIds` come first, and are offered even while the list is loading or if it spells them another way. */
function asOptions(listed: { id: string; name: string }[] | undefined, likelyIds: string[]): Option[] {
  const names = new Map(listed?.map(({ id, name }) => [id, name]));
  return [...new Set([...likelyIds, ...names.keys()])].map((id) => ({
    value: id,
    label: labelOf(id),
    detail: names.get(id),
  }));
}

function labelOf(id: string): string {
  return id.replaceAll('_', ' ');
}
