import { create } from 'zustand';

import type { StreamState } from '@/lib/api/event-stream';

/** The state of the user's own stream, which keeps the lists live. */
export const useConnection = create<StreamState>(() => 'connecting');
