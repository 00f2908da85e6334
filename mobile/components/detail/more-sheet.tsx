import type { Approval } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ConnectHint } from '@/components/ui/connect-hint';
import { MenuRow } from '@/components/ui/menu-row';
import { Sheet } from '@/components/ui/sheet';
import { useOnline } from '@/hooks/use-online';
import { useMe } from '@/stores/session';

import type { Popup } from './popup';
import { sheetActionsFor } from './sheet-actions';

interface MoreSheetProps {
  record: FormRecord;
  task: Approval | undefined;
  /** Puts a dialog in the sheet's place, or nothing. */
  onReplace: (popup: Popup | undefined) => void;
}

/** The actions that have no place in the footer. */
export function MoreSheet({ record, task, onReplace }: MoreSheetProps): ReactElement {
  const online = useOnline();
  const actions = sheetActionsFor(record, useMe().user.id, task);
  return (
    <Sheet visible title="Actions" subtitle={record.serialNo} onClose={() => onReplace(undefined)}>
      <View>
        {actions.map(({ icon, label, dialogFor, run }) => (
          <MenuRow
            key={label}
            action
            icon={icon}
            label={label}
            disabled={!!dialogFor && !online}
            onPress={() => {
              onReplace(dialogFor?.(task));
              run?.(record);
            }}
          />
        ))}
      </View>
      {actions.some(({ dialogFor }) => dialogFor) && <ConnectHint />}
    </Sheet>
  );
}
