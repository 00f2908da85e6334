import { create } from 'zustand';

import { deviceMemory } from '@/lib/device/device-memory';
import { newId } from '@/lib/ids';
import { currentOwner, ownerKey, useMe } from '@/stores/session';

interface Words {
  text: string;
  /** Sent with a comment, so that a retry adds it once. Other text gets another id. */
  id: string;
}

type WordsByPlace = Record<string, Words>;

/** Past this many, the texts typed longest ago are dropped. */
const MOST_KEPT = 50;

const useWords = create<WordsByPlace>(() => ({}));
const memory = deviceMemory<WordsByPlace>('unsent-words', {}, (words) => useWords.setState(words, true));
const restored = memory.read().then((kept) => useWords.setState((typedSince) => ({ ...kept, ...typedSince }), true));

function keep(place: string, text: string): void {
  const others = Object.entries(useWords.getState()).filter(([key]) => key !== place);
  const entries = text ? [...others, [place, { text, id: newId() }] as const] : others;
  useWords.setState(Object.fromEntries(entries.slice(-MOST_KEPT)), true);
  void memory.update(() => useWords.getState());
}

export async function eraseUnsentWords(): Promise<void> {
  const prefix = `${currentOwner()}/`;
  await restored;
  const others = Object.entries(useWords.getState()).filter(([place]) => !place.startsWith(prefix));
  useWords.setState(Object.fromEntries(others), true);
  await memory.update(() => useWords.getState());
}

export interface UnsentWords extends Words {
  setText: (text: string) => void;
  /** Forgets the words as they are now, but not what is typed while they are on their way. */
  markSent: () => void;
}

/** What the user has typed on a form and not sent. It outlasts the screen, the process and an expired session. */
export function useUnsentWords(recordId: string, purpose: 'comment' | 'reason' | 'approval' | 'pass'): UnsentWords {
  const place = `${ownerKey(useMe())}/${recordId}/${purpose}`;
  const { text = '', id = '' } = useWords((words) => words[place]) ?? {};
  return {
    text,
    id,
    setText: (typed) => keep(place, typed),
    markSent() {
      if (useWords.getState()[place]?.id === id) keep(place, '');
    },
  };
}
