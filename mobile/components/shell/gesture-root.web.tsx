// Gestures need no root on the web, and importing the library here would put it in the first load.
export { Fragment as GestureRoot } from 'react';
