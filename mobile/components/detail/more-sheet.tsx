import type { FormRecord } from '@form-approval/core/api';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { startFromRecord } from '@/components/drafts/open-draft';
import { ConnectHint } from '@/components/ui/connect-hint';
import { MenuRow } from '@/components/ui/menu-row';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useOnline } from '@/hooks/use-online';

import { printRecord } from './print/print-record';

interface MoreSheetProps {
  record: FormRecord;
  /** Given while the user has a task. */
  onTask: ((action: 'approved' | 'pass') => void) | undefined;
  onClose: () => void;
}

/** The actions that have no place in the footer. */
export function MoreSheet({ record, onTask, onClose }: MoreSheetProps): ReactElement {
  const { actions, serialNo } = record;
  const online = useOnline();

  function copy(): void {
    onClose();
    startFromRecord(record);
  }

  function print(): void {
    onClose();
    printRecord(record).catch(() => showToast('The form was not printed.', { tone: 'warning' }));
  }

  return (
    <Sheet visible title="Actions" subtitle={serialNo} onClose={onClose}>
      <View>
        {onTask && (
          <MenuRow
            action
            icon="rate-review"
            label="Approve with a comment"
            disabled={!online}
            onPress={() => onTask('approved')}
          />
        )}
        {onTask && actions.includes('pass') && (
          <MenuRow
            action
            icon="swap-horiz"
            label="Pass to a colleague"
            disabled={!online}
            onPress={() => onTask('pass')}
          />
        )}
        {actions.includes('copy') && <MenuRow action icon="content-copy" label="Use as a new form" onPress={copy} />}
        <MenuRow action icon="print" label="Print or save as PDF" onPress={print} />
      </View>
      {onTask && <ConnectHint />}
    </Sheet>
  );
}
