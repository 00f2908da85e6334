import type { TemplateDefinition } from '@form-approval/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CATEGORY_LOOKS, templateLook } from '@/components/records/categories';
import { Button } from '@/components/ui/button';
import { FieldFrame } from '@/components/ui/field-frame';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Sheet } from '@/components/ui/sheet';
import { Touchable } from '@/components/ui/touchable';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

const ICONS: [name: IconName, label: string][] = [
  ['edit-note', 'Note'],
  ['checklist', 'Checklist'],
  ['approval', 'Stamp'],
  ['gavel', 'Legal'],
  ['menu-book', 'Book'],
  ['campaign', 'Announcement'],
  ['receipt-long', 'Receipt'],
  ['payments', 'Cash'],
  ['credit-card', 'Card'],
  ['shopping-cart', 'Purchase'],
  ['savings', 'Savings'],
  ['pie-chart', 'Chart'],
  ['person-add', 'New person'],
  ['badge', 'Badge'],
  ['beach-access', 'Leave'],
  ['schedule', 'Clock'],
  ['school', 'Training'],
  ['celebration', 'Celebration'],
  ['flight-takeoff', 'Flight'],
  ['directions-car', 'Car'],
  ['meeting-room', 'Room'],
  ['chair', 'Furniture'],
  ['key', 'Key'],
  ['lock', 'Lock'],
  ['laptop', 'Laptop'],
  ['build', 'Repair'],
  ['warehouse', 'Warehouse'],
  ['health-and-safety', 'Safety'],
  ['report-problem', 'Warning'],
  ['handshake', 'Agreement'],
];

interface IconSelectProps {
  template: Pick<TemplateDefinition, 'category' | 'icon'>;
  onChange: (icon: string | undefined) => void;
}

export function IconSelect({ template, onChange }: IconSelectProps): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const { tone } = CATEGORY_LOOKS[template.category];

  function choose(icon: string | undefined): void {
    setOpen(false);
    onChange(icon);
  }

  return (
    <FieldFrame label="Icon">
      <View style={styles.row}>
        <IconTile {...templateLook(template)} />
        <Button label="Change icon" variant="grey" size="small" onPress={() => setOpen(true)} />
      </View>
      <Sheet
        visible={open}
        title="Icon"
        footer={<Button label="Use the category’s icon" variant="grey" onPress={() => choose(undefined)} />}
        onClose={() => setOpen(false)}
      >
        <View role="radiogroup" aria-label="Icon" style={styles.grid}>
          {ICONS.map(([name, label]) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={label}
              aria-checked={name === template.icon}
              onPress={() => choose(name)}
              style={[styles.choice, name === template.icon && styles.chosen]}
            >
              <IconTile icon={name} tone={tone} />
            </Touchable>
          ))}
        </View>
      </Sheet>
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
  choice: { padding: 2, borderWidth: 2, borderRadius: radius.lg, borderColor: 'transparent' },
  chosen: { borderColor: colors.accentMark },
}));
