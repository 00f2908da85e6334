import { useEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { moveFocusTo } from './move-focus';
import { useFormContext, useOpenForm } from './use-open-form';

/** A view that the form goes to when it asks for this name, taking the keyboard and the screen reader along. */
export function ScrollTarget({ name, ...props }: ViewProps & { name: string }): ReactElement {
  const { scrollTo } = useFormContext();
  const view = useRef<View>(null);
  const request = useOpenForm(({ target }) => (target?.name === name ? target : undefined));
  useEffect(() => {
    if (!request || !view.current) return;
    scrollTo(view.current);
    if (!request.typing) moveFocusTo(view.current);
  }, [request, scrollTo]);
  return <View {...props} ref={view} collapsable={false} />;
}
