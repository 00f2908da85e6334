import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { useUnsentWords } from '@/stores/unsent-words';

/**
 * The words that go with a decision or a pass. The field reads them itself: on a phone a dialog's props come through a
 * portal a render late, and an input that is handed its old text loses the cursor and a half-composed character.
 */
export function ReasonField({ recordId, ...field }: TextFieldProps & { recordId: string }): ReactElement {
  const { text, setText } = useUnsentWords(recordId, 'reason');
  return <TextField {...field} multiline value={text} onChangeText={setText} />;
}
