import { countOf } from '@form-approval/core';
import type { ImportResult } from '@form-approval/core/api';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ImportSummary } from '@/components/admin/import-summary';
import { PrintInvitations } from '@/components/admin/print-invitations';
import { useStaffImport } from '@/components/admin/use-staff-import';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Header } from '@/components/ui/header';
import { LoadingState } from '@/components/ui/loading-state';
import { MenuRow } from '@/components/ui/menu-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SuccessDialog } from '@/components/ui/success-dialog';
import { Text } from '@/components/ui/text';
import { download } from '@/lib/api';
import { ApiError } from '@/lib/api-error';
import { goBack } from '@/lib/navigation';
import { shareFile } from '@/lib/share-file';

const COLUMNS = {
  Name: 'Required',
  Email: 'Required. People are matched by it, so a list can be imported again',
  Department: 'Its name. New ones are created',
  Manager: "The manager's e-mail address",
  Roles: 'Such as finance or hr',
  Phone: 'Optional',
};

export default function ImportScreen(): ReactElement {
  const { choose, preview, apply } = useStaffImport();
  const file = preview.variables;
  const changes = preview.data ? preview.data.created + preview.data.updated : 0;
  const failed = [apply, preview].find((step) => step.error);
  const rows = failed?.error instanceof ApiError ? failed.error.rows : [];

  const footer = (
    <ButtonRow>
      <Button
        label={file ? 'Other file' : 'Choose a file'}
        size="large"
        variant={changes > 0 ? 'grey' : 'filled'}
        disabled={apply.isPending}
        onPress={() => void choose()}
      />
      {file && changes > 0 && (
        <Button label="Import" size="large" loading={apply.isPending} onPress={() => apply.mutate(file)} />
      )}
    </ButtonRow>
  );
  return (
    <Screen header={<Header title="Import staff" subtitle={file?.name} />} footer={footer}>
      {!file && <Instructions />}
      {preview.isPending && <LoadingState />}
      <ErrorNotice error={failed?.error} onRetry={() => file && failed?.mutate(file)} />
      {rows.length > 0 && (
        <View>
          {rows.map(({ row, message }) => (
            <MenuRow key={`${row} ${message}`} label={`Row ${row}`} detail={message} />
          ))}
        </View>
      )}
      {preview.data && !failed && !apply.data && (
        <Notice
          message={
            changes > 0
              ? 'This is a preview. Nothing changes until you tap Import.'
              : 'Everyone in this file is up to date.'
          }
        />
      )}
      {preview.data && <ImportSummary result={preview.data} />}
      {apply.data && <Imported {...apply.data} />}
    </Screen>
  );
}

function Instructions(): ReactElement {
  const sample = useMutation({
    mutationFn: async () =>
      shareFile({ name: 'staff-sample.csv', mime: 'text/csv', content: await download('GET /users/import/sample') }),
  });
  return (
    <>
      <Text color="secondary">
        Choose your staff list as an .xlsx or .csv file. These columns may come in any order, and others are ignored.
      </Text>
      <View>
        {Object.entries(COLUMNS).map(([name, meaning]) => (
          <MenuRow key={name} label={name} detail={meaning} />
        ))}
      </View>
      <Button
        label="Get a sample file"
        icon="download"
        variant="tinted"
        loading={sample.isPending}
        onPress={() => sample.mutate()}
      />
      <ErrorNotice error={sample.error} />
    </>
  );
}

function Imported({ created, updated, invitations }: ImportResult): ReactElement {
  const next =
    invitations.length > 0
      ? ` Hand out the ${countOf(invitations.length, 'invitation')} now, or reissue later from Invitations.`
      : '';
  return (
    <SuccessDialog
      visible
      holdsInput
      title="Staff imported"
      message={`${created} added, ${updated} changed.${next}`}
      onClose={goBack}
    >
      <PrintInvitations invitations={invitations} />
      <Button label="Done" variant="grey" onPress={goBack} />
    </SuccessDialog>
  );
}
