import { CATEGORIES, CATEGORY_LABELS, LIMITS } from '@form-approval/core';
import type { ReactElement } from 'react';

import { Select } from '@/components/ui/select';
import { TextField } from '@/components/ui/text-field';

import { IconSelect } from './icon-select';
import { KeywordsSetting } from './keywords-setting';
import type { EditingProps } from './open-template';

const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));

export function Details({ editing }: EditingProps): ReactElement {
  const { definition, problems, change } = editing;
  return (
    <>
      <TextField
        label="Name"
        required
        maxLength={LIMITS.nameLength}
        value={definition.name}
        error={problems.name}
        onChangeText={(name) => change({ name })}
      />
      <TextField
        label="Description"
        help="One line that helps people pick the right form."
        multiline
        maxLength={LIMITS.textLength}
        value={definition.description}
        error={problems.description}
        onChangeText={(description) => change({ description })}
      />
      <Select
        label="Category"
        help="It also sets the start of the serial number."
        options={CATEGORY_OPTIONS}
        value={definition.category}
        onChange={(category) => category && change({ category })}
      />
      <IconSelect template={definition} onChange={(icon) => change({ icon })} />
      <KeywordsSetting editing={editing} />
    </>
  );
}
