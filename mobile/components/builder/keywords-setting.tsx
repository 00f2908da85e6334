import { trimText } from '@form-approval/core';
import { useState, type ReactElement } from 'react';

import { TextField } from '@/components/ui/text-field';

import type { EditingProps } from './open-template';
import { problemAt } from './words';

const wordsIn = (text: string): string[] =>
  text
    .split(/[,，、\n]/)
    .map(trimText)
    .filter(Boolean);

export function KeywordsSetting({ editing: { definition, problems, change } }: EditingProps): ReactElement {
  // The text stays as typed until the user leaves, or a comma at its end would vanish.
  const [typing, setTyping] = useState<string>();

  function edit(text: string): void {
    const keywords = wordsIn(text);
    setTyping(text);
    change({ keywords: keywords.length > 0 ? keywords : undefined });
  }

  return (
    <TextField
      label="Search words"
      help="Everyday words that find this form, with commas between: holiday, day off."
      autoCapitalize="none"
      value={typing ?? definition.keywords?.join(', ') ?? ''}
      error={problemAt(problems, 'keywords')}
      onChangeText={edit}
      onBlur={() => setTyping(undefined)}
    />
  );
}
