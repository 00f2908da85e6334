import type { CSSProperties, ReactElement } from 'react';
import Toasts from 'react-native-toast-notifications';

import { size, space } from '@/constants/theme';

import type { ToastStackProps } from './toast-stack';

/**
 * The library draws two SafeAreaViews. A browser pads each by both insets wherever it lies, so that they would cover
 * the tab bar and a list's first row. What is hidden takes no taps, so everything but the toast itself is hidden.
 */
export function ToastStack({ ref, offset }: ToastStackProps): ReactElement {
  return (
    <div style={frame}>
      <Toasts
        ref={ref}
        placement="top"
        offsetTop={offset}
        renderToast={({ message }) => <div style={toast}>{message}</div>}
      />
    </div>
  );
}

const frame: CSSProperties = { display: 'flex', flexDirection: 'column', visibility: 'hidden' };

const toast: CSSProperties = {
  ...frame,
  visibility: 'visible',
  width: `calc(100% - ${2 * size.gutter}px)`,
  maxWidth: size.narrowColumn,
  // The library clips whatever falls outside the margins, such as a shadow.
  marginBottom: space.md,
};
