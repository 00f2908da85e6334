import {
  columnKey,
  fieldsByKey,
  fieldsIn,
  holdsValue,
  keyFromLabel,
  kindOf,
  LIMITS,
  moveField,
  reachIn,
  withFields,
  withType,
  type Field,
  type FieldType,
} from '@form-approval/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useDisplayContext } from '@/hooks/use-display-context';

import { ItemSummary } from './item-summary';
import { NewFieldDialog } from './new-field-dialog';
import type { EditingProps } from './open-template';
import { listPath } from './problems';
import { Reorderable } from './reorderable';
import { checkPathsOn, StrayChecks } from './rules/checks-editor';
import { describeCondition } from './rules/describe-rules';
import { describeField, nameOfField, problemAt } from './words';

/** Whether a new field is of no use until more has been set. */
function needsSettings(field: Field): boolean {
  const problems = kindOf(field.type).checkSettings?.(field, []) ?? {};
  return !holdsValue(field) || Object.values(problems).some(Boolean);
}

/** The form's fields, or with `table`, that table's columns. */
export function FieldList({ editing, table }: EditingProps & { table?: string }): ReactElement {
  const { id, definition, saved, problems, change } = editing;
  const context = useDisplayContext();
  const [adding, setAdding] = useState(false);
  const fields = fieldsIn(definition, table);
  const path = listPath(definition, table);
  const [noun, limit] = table ? ['column', LIMITS.tableColumns] : ['field', LIMITS.fieldsPerTemplate];
  const open = (field: string): void =>
    router.push({ pathname: '/admin/templates/[id]/field', params: { id, field, ...(table && { table }) } });

  function add(label: string, type: FieldType): void {
    // A key that was ever published stays its field's, or that field's values would pass to the new one.
    const used = [
      ...fieldsByKey([...definition.fields, ...(saved?.fields ?? [])]).keys(),
      ...(saved?.retiredKeys ?? []),
    ];
    const prefix = table === undefined ? '' : columnKey(table, '');
    const taken = used
      .filter((fieldKey) => fieldKey.startsWith(prefix))
      .map((fieldKey) => fieldKey.slice(prefix.length));
    // A column with the key of one of the form's fields would take its place in the table's formulas.
    const formKeys = definition.fields.map(({ key }) => key);
    const required = holdsValue({ type }) && kindOf(type).untouched === undefined;
    const field = withType(
      { key: keyFromLabel(label, [...taken, ...formKeys]), label, type, required, order: 0 },
      type,
    );
    change(withFields(definition, [...fields, field], table));
    setAdding(false);
    if (needsSettings(field)) open(field.key);
  }

  const rows = fields.map((field, index) => {
    const paths = [`${path}.${index}`, ...checkPathsOn(definition, { key: field.key, table })];
    const problem = paths.map((one) => problemAt(problems, one)).find(Boolean);
    const name = nameOfField(field);
    const condition = describeCondition(field.showIf, reachIn(definition, table), context);
    const content = (
      <ItemSummary
        heading={field.section}
        title={name}
        detail={describeField(field)}
        condition={condition}
        problem={problem}
        onPress={() => open(field.key)}
      />
    );
    return { key: field.key, name, invalid: !!problem, content };
  });

  return (
    <>
      {!!problems[path] && <Notice tone="danger" message={problems[path]} />}
      {!table && <StrayChecks editing={editing} />}
      {fields.length === 0 ? (
        <Text color="muted">
          {table ? 'Add a column for each thing that a row holds.' : 'Add a field for each thing that the form asks.'}
        </Text>
      ) : (
        <Reorderable
          rows={rows}
          onMove={(from, to) => change(withFields(definition, moveField(fields, from, to), table))}
        />
      )}
      <Button
        variant="outline"
        icon="add"
        label={fields.length < limit ? `Add ${noun}` : `At most ${limit} ${noun}s`}
        disabled={fields.length >= limit}
        onPress={() => setAdding(true)}
      />
      {adding && (
        <NewFieldDialog title={`New ${noun}`} inTable={!!table} onAdd={add} onClose={() => setAdding(false)} />
      )}
    </>
  );
}
