import { createStore } from 'zustand/vanilla';

interface NewDoseLog {
  id: string;
  savedAtMs: number;
}

/** The log that this phone created last, until a log is edited. */
export const newDoseLogStore = createStore<{ newLog: NewDoseLog | null }>(() => ({ newLog: null }));
