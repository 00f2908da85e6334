import { normalizeCode } from '@form-approval/core';
import type { ReactElement } from 'react';

import { CodeField } from '@/components/account/credential-fields';
import { EntryFrame } from '@/components/account/entry-frame';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useForm } from '@/hooks/use-form';
import { useOnline } from '@/hooks/use-online';
import { NOT_REGISTERED, requireActiveCompany, setCompany } from '@/lib/company-check';
import { useSession } from '@/stores/session';

export default function CompanyCheckScreen(): ReactElement {
  const online = useOnline();
  const suspended = useSession((state) => state.ended === 'suspended');
  const lastCode = useSession((state) => state.me?.company.code);
  const form = useForm({
    initial: { code: (suspended && lastCode) || '' },
    check: ({ code }) => ({ code: normalizeCode(code) === '' && 'Enter your company code.' }),
    async send({ code }) {
      await requireActiveCompany(code);
      setCompany(code.trim().toUpperCase());
    },
  });

  return (
    <EntryFrame
      title="Find your company"
      subtitle="Fill in, submit and approve your company's forms, wherever you work."
    >
      {suspended && !form.failure && (
        <Notice
          tone="warning"
          title={NOT_REGISTERED}
          message="Its service is suspended, so you are signed out. Your forms and drafts are kept. Contact your administrator."
        />
      )}
      <CodeField label="Company code" {...form.lastText('code')} />
      {online ? (
        <ErrorNotice error={form.failure} onRetry={form.submit} />
      ) : (
        <Notice tone="warning" icon="cloud-off" message="Connect to check your company." />
      )}
      <Button label="Continue" loading={form.sending} disabled={!online} onPress={form.submit} />
      <Text variant="small" color="muted" centered>
        The code is on your invitation. If it has a QR code, scan that with your camera instead.
      </Text>
    </EntryFrame>
  );
}
