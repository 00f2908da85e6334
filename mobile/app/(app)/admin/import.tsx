import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HandOutDialog } from '@/components/admin/hand-out-dialog';
import { ImportSummary } from '@/components/admin/import-summary';
import { useStaffImport } from '@/components/admin/use-staff-import';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Header } from '@/components/ui/header';
import { LoadingState } from '@/components/ui/loading-state';
import { MenuRow } from '@/components/ui/menu-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { ApiError } from '@/lib/api/api-error';
import { saveDownload } from '@/lib/files/save-download';
import { goBack } from '@/lib/navigation';

const COLUMNS = {
  Name: 'Required. Or two columns, First name and Last name',
  Email: 'Required. People are matched by it, so a list can be imported again',
  Department: 'Its name. New ones are created',
  Manager: 'Their name or e-mail address',
  Roles: 'Approval roles such as finance or hr, not job titles',
  Phone: 'Optional',
  'Staff number': 'Optional. No two people share one',
  'Job title': 'Optional',
};

export default function ImportScreen(): ReactElement {
  const { choose, preview, apply } = useStaffImport();
  const file = preview.variables;
  const changes = preview.data ? preview.data.created + preview.data.updated : 0;
  const failed = [apply, preview].find((step) => step.error);
  const refusal = failed?.error instanceof ApiError ? failed.error : undefined;
  // A fault of the whole file is its own only row.
  const rows = refusal?.rows.filter(({ message }) => message !== refusal.message) ?? [];

  const footer = (
    <ButtonRow>
      <Button
        label={file ? 'Choose again' : 'Choose a file'}
        size="large"
        variant={changes > 0 ? 'grey' : 'filled'}
        disabled={apply.isPending}
        onPress={() => choose.mutate()}
      />
      {file && changes > 0 && (
        <Button label="Import" size="large" loading={apply.isPending} onPress={() => apply.mutate(file)} />
      )}
    </ButtonRow>
  );
  return (
    <Screen header={<Header title="Import staff" subtitle={file?.name} />} footer={footer}>
      <ErrorNotice error={choose.error} />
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
      {apply.data && (
        <HandOutDialog
          title="Staff imported"
          outcome={`${apply.data.created} added, ${apply.data.updated} changed.`}
          invitations={apply.data.invitations}
          onClose={goBack}
        />
      )}
    </Screen>
  );
}

function Instructions(): ReactElement {
  const sample = useMutation({
    mutationFn: () => saveDownload('GET /users/import/sample', undefined, 'Sample staff list', 'csv'),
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
