import { create } from 'zustand';

/** Whether the server has refused this version of the app. The session and all that the device holds stay. */
export const useIsOutdated = create<boolean>(() => false);
