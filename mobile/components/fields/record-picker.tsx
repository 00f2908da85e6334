import { displayKeyValue, nameOfRelatedForm, RECORD_STATUS_LABELS } from '@form-approval/core';
import type { RecordSummary } from '@form-approval/core/api';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { OptionRow } from '@/components/ui/option-row';
import { SearchSheet, type PickerProps } from '@/components/ui/search-sheet';
import { Text } from '@/components/ui/text';
import { useDisplayContext } from '@/hooks/use-display-context';
import { useMe } from '@/stores/session';

import { useRelatedChoices } from './use-related-choices';

interface RecordPickerProps extends PickerProps {
  templateIds: readonly string[];
  selectedId: string | undefined;
  onPick: (form: RecordSummary) => void;
}

/** A searchable sheet of submitted forms, open for as long as it is mounted. */
export function RecordPicker({ templateIds, selectedId, onPick, ...sheet }: RecordPickerProps): ReactElement {
  const [search, setSearch] = useState('');
  const { forms, partial, searching, error, retry } = useRelatedChoices(templateIds, search);
  const display = useDisplayContext();
  const userId = useMe().user.id;

  function describe({ applicant, keyValues, status, currency = display.currency }: RecordSummary): string {
    const figures = keyValues.map((keyValue) => displayKeyValue(keyValue, { ...display, currency }));
    return [applicant.id === userId ? [] : applicant.name, figures, RECORD_STATUS_LABELS[status]].flat().join(' · ');
  }

  function status(): ReactElement | false {
    if (searching) return <LoadingState />;
    if (forms.length > 0) {
      const hint = error ? 'Connect to find the other forms.' : 'Search to find older forms.';
      return (
        partial && (
          <Text variant="small" color="muted" centered>
            {hint}
          </Text>
        )
      );
    }
    if (error) return <ErrorState error={error} onRetry={retry} />;
    return (
      <EmptyState icon="link" message="No form matches." hint="You can choose a form once it has been submitted." />
    );
  }

  return (
    <SearchSheet {...sheet} searchLabel="Search forms" search={search} onSearch={setSearch} status={status()}>
      {forms.map((form) => (
        <OptionRow
          key={form.id}
          label={nameOfRelatedForm(form)}
          detail={describe(form)}
          selected={form.id === selectedId}
          onPress={() => onPick(form)}
        />
      ))}
    </SearchSheet>
  );
}
