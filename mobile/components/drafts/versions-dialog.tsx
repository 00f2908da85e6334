import { isTable, type Field } from '@form-approval/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { partsOf } from '@/components/fields/by-type';
import { FieldValue } from '@/components/fields/field-value';
import type { FormContent } from '@/components/fields/form-state';
import { TableValue } from '@/components/fields/table-value';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Dialog } from '@/components/ui/dialog';
import { LabelValue } from '@/components/ui/label-value';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/theme';
import { useDisplayContext } from '@/hooks/use-display-context';
import { themedStyles } from '@/hooks/use-theme';

import { differingFields } from './answers';
import { useDraft } from './draft-store';
import { chooseVersion } from './draft-sync';

const URGENT: Field = { key: '', label: 'Urgent', type: 'checkbox', required: false, order: 0 };

interface VersionsDialogProps {
  id: string;
  onKeepBoth: () => void;
  onClose: () => void;
}

/** Shows where this device's answers differ from those that another has saved, and lets the user choose. */
export function VersionsDialog({ id, onKeepBoth, onClose }: VersionsDialogProps): ReactElement | null {
  const styles = useStyles();
  const draft = useDraft(id, (held) => held);
  if (!draft?.otherVersion) return null;

  const [own, other] = [draft.content, draft.otherVersion.content];
  const fields = differingFields(draft.template.fields, own.values, other.values);

  function choose(version: 'own' | 'other'): void {
    chooseVersion(id, version);
    onClose();
  }

  return (
    <Dialog
      visible
      title="Which version is right?"
      message="Nothing was sent, because another device has saved different answers."
      onClose={onClose}
    >
      {[...fields, ...(own.urgent === other.urgent ? [] : [URGENT])].map((field) => (
        <View key={field.key} role="group" aria-label={`${field.label}, in both versions`} style={styles.difference}>
          <Text variant="smallStrong">{field.label}</Text>
          <View style={styles.sides}>
            <Side label="This device" field={field} content={own} currency={draft.currency} />
            <Side label="Other device" field={field} content={other} currency={draft.currency} />
          </View>
        </View>
      ))}
      <ButtonRow>
        <Button label="Keep this one" variant="tinted" onPress={() => choose('own')} />
        <Button label="Keep the other" variant="tinted" onPress={() => choose('other')} />
      </ButtonRow>
      <Button label="Keep both" variant="grey" onPress={onKeepBoth} />
    </Dialog>
  );
}

interface SideProps {
  label: string;
  field: Field;
  content: FormContent;
  /** On a phone, the screen's `FormCurrency` does not reach into a dialog. */
  currency: string | undefined;
}

function Side({ label, field, content, currency }: SideProps): ReactElement {
  const styles = useStyles();
  const context = { ...useDisplayContext(content.people, currency), answers: content.values, files: content.files };
  const value = field === URGENT ? content.urgent : content.values[field.key];
  const Value = isTable(field) ? TableValue : FieldValue;
  return (
    <View style={isTable(field) || partsOf(field.type).width === 'wide' ? styles.whole : styles.half}>
      <LabelValue label={label}>
        <Value field={field} value={value} context={context} />
      </LabelValue>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  difference: { gap: space.sm, padding: space.md, borderRadius: radius.md, borderWidth: 1, borderColor: colors.rule },
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexBasis: 110 },
  whole: { width: '100%' },
}));
