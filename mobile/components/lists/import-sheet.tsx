import { isBlankText, type SharedList } from '@form-approval/core';
import type { ListSheet } from '@form-approval/core/api';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { api } from '@/lib/api';
import { asUpload, pickSpreadsheet } from '@/lib/files/pick-spreadsheet';

import { ImportPreview } from './import-preview';

async function readFile(): Promise<{ sheets: ListSheet[] } | undefined> {
  const file = await pickSpreadsheet();
  return file && api('POST /lists/read-file', { body: asUpload(file) });
}

/** Takes pasted rows or a file, and then shows what importing them would do. */
export function ImportSheet({ list, onClose }: { list: SharedList; onClose: () => void }): ReactElement {
  const [text, setText] = useState('');
  const reading = useMutation({
    mutationFn: (source: 'file' | 'text') =>
      source === 'file' ? readFile() : api('POST /lists/read-text', { body: { text } }),
  });
  if (reading.data) {
    return <ImportPreview list={list} sheets={reading.data.sheets} onBack={reading.reset} onDone={onClose} />;
  }

  const pending = reading.isPending && reading.variables;
  const footer = (
    <ButtonRow>
      <Button
        label="Choose a file"
        variant="grey"
        loading={pending === 'file'}
        onPress={() => reading.mutate('file')}
      />
      <Button
        label="Continue"
        disabled={isBlankText(text)}
        loading={pending === 'text'}
        onPress={() => reading.mutate('text')}
      />
    </ButtonRow>
  );
  return (
    <Sheet
      visible
      title="Import items"
      subtitle="Paste them, or choose an .xlsx or .csv file."
      onClose={onClose}
      footer={footer}
    >
      <ErrorNotice error={reading.error} />
      <TextField
        label="Items"
        help="One on each line. Copy further columns along from a spreadsheet, or type them after semicolons."
        placeholder={'Name; Rate\nCar; 0.45\nBicycle; 0.20'}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
