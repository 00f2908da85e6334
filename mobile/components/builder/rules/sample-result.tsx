import { displayAnswer, sampleFormula, type FieldNames, type Lists, type RulePlace } from '@form-approval/core';
import type { ReactElement } from 'react';

import { currentFormulaContext } from '@/components/fields/formula-context';
import { Text } from '@/components/ui/text';
import { useDisplayContext } from '@/hooks/use-display-context';

interface SampleResultProps {
  formula: string;
  place: RulePlace;
  lists: Lists;
  names: FieldNames;
}

/** What a sound formula gives for some made-up answers. */
export function SampleResult({ formula, place, lists, names }: SampleResultProps): ReactElement {
  const display = useDisplayContext();
  const calculated = place.calculates ? place.decides : undefined;
  const { answers = [], result } =
    sampleFormula(formula, place, { ...currentFormulaContext(), lists }, calculated) ?? {};
  const holds = typeof result === 'boolean' && (result ? 'true' : 'false');
  const given = answers.map(
    ({ path, field, values }) =>
      `${names.nameOf(path) ?? path}: ${values.map((value) => displayAnswer(field, value, display)).join(' and ')}`,
  );
  return (
    <>
      <Text variant="smallStrong">
        Sample result: {(calculated ? displayAnswer(calculated, result, display) : holds) || 'none'}
      </Text>
      {given.length > 0 && (
        <Text variant="small" color="secondary">
          {given.join(' · ')}
        </Text>
      )}
    </>
  );
}
