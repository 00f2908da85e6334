import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { PersonSelect } from '@/components/people/person-select';
import { saveAway } from '@/components/records/away';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ConnectHint } from '@/components/ui/connect-hint';
import { DayInput } from '@/components/ui/day-input';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useForm } from '@/hooks/use-form';
import { useOnline } from '@/hooks/use-online';
import { goBack } from '@/lib/navigation';
import { useMe } from '@/stores/session';

const WHAT_HAPPENS = [
  'From the first day, your delegate decides on your behalf, also on the forms that already wait for you.',
  'After the last day, or when you turn this off, whatever they have not decided comes back to you.',
  'A form stays with you if your delegate sent it, is already on its step, or is away too.',
];

export default function AwayScreen(): ReactElement {
  const { user, company } = useMe();
  const online = useOnline();
  const clearing = useMutation({ mutationFn: () => saveAway(null).then(goBack) });
  // The keys are those of the server's field errors.
  const form = useForm({
    initial: { 'away.from': user.away?.from, 'away.to': user.away?.to, 'away.delegateId': user.away?.delegateId },
    check: (values) => ({
      'away.from': !values['away.from'] && 'Choose the first day.',
      'away.to': !values['away.to'] && 'Choose the last day.',
      'away.delegateId': !values['away.delegateId'] && 'Choose a colleague.',
    }),
    send: ({ 'away.from': from = '', 'away.to': to = '', 'away.delegateId': delegateId = '' }) =>
      saveAway({ from, to, delegateId }).then(goBack),
  });

  const footer = (
    <>
      <ErrorNotice error={form.failure ?? clearing.error} />
      <ConnectHint />
      <ButtonRow>
        {user.away && (
          <Button
            label="Turn off"
            variant="grey"
            size="large"
            disabled={!online}
            loading={clearing.isPending}
            onPress={() => clearing.mutate()}
          />
        )}
        <Button label="Save" size="large" disabled={!online} loading={form.sending} onPress={form.submit} />
      </ButtonRow>
    </>
  );
  return (
    <Screen header={<Header title="Away dates" />} footer={footer}>
      <DayInput label="First day" required {...form.choice('away.from')} />
      <DayInput
        label="Last day"
        required
        help={`Both days count, in your company's time zone (${company.timeZone}).`}
        min={form.values['away.from']}
        {...form.choice('away.to')}
      />
      <PersonSelect label="Delegate" required excludeIds={[user.id]} {...form.choice('away.delegateId')} />
      <Section title="What happens">
        {WHAT_HAPPENS.map((sentence) => (
          <Text key={sentence} variant="callout" color="secondary">
            {sentence}
          </Text>
        ))}
      </Section>
    </Screen>
  );
}
