import type { RecordFilter } from '@form-approval/core/api';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Sheet } from '@/components/ui/sheet';

import { FilterInputs, type BrowsableTemplates } from './filter-inputs';
import { endsBeforeStart } from './period-inputs';

export interface FilterSheetProps {
  initial: RecordFilter;
  templates: BrowsableTemplates;
  onApply: (filter: RecordFilter) => void;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function FilterSheet({ initial, templates, onApply, onClose }: FilterSheetProps): ReactElement {
  const [filter, setFilter] = useState(initial);
  const footer = (
    <ButtonRow>
      <Button variant="outline" label="Clear" onPress={() => setFilter({})} />
      <Button label="Show records" disabled={endsBeforeStart(filter)} onPress={() => onApply(filter)} />
    </ButtonRow>
  );
  return (
    <Sheet visible title="Filters" footer={footer} onClose={onClose}>
      <FilterInputs filter={filter} templates={templates} onChange={setFilter} />
    </Sheet>
  );
}
