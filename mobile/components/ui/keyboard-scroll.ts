import { Platform } from 'react-native';

/** Props that let the keyboard reach a scroll view on the web, even if it holds only text. */
export const keyboardScroll = Platform.select({ web: { tabIndex: 0 as const } });
