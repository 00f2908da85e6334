import { createContext, use, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { TextInput as PaperInput } from 'react-native-paper';

import { usePalette } from '@/hooks/use-theme';

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;
type DrawContent = (box: FocusHandlers) => ReactElement | null;

interface TextBoxProps {
  invalid: boolean;
  readOnly?: boolean;
  /** The input, which tells the box of its focus. Paper's own has a fixed height, which large text would outgrow. */
  children: DrawContent;
}

/** Carries the content past Paper's components, so that a keystroke renders none of them. */
const ContentContext = createContext<DrawContent>(() => null);

function Content(box: FocusHandlers): ReactElement | null {
  return use(ContentContext)(box);
}

function renderContent({ onFocus, onBlur }: FocusHandlers): ReactElement {
  return <Content onFocus={onFocus} onBlur={onBlur} />;
}

/** Paper's outlined text input, in the app's colours. */
export function TextBox({ invalid, readOnly, children }: TextBoxProps): ReactElement {
  const colors = usePalette();
  const restingOutline = readOnly ? colors.rule : colors.outline;
  return (
    <ContentContext value={children}>
      <PaperInput
        mode="outlined"
        dense
        outlineColor={invalid ? colors.danger : restingOutline}
        activeOutlineColor={colors.accentMark}
        style={{ backgroundColor: readOnly ? colors.sunken : colors.surface }}
        render={renderContent}
      />
    </ContentContext>
  );
}
