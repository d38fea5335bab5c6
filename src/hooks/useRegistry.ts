import {useCallback, useState} from 'react';

import type {Unsubscribe} from '../services/Unsubscribe';

export type Register<Entry> = (entry: Entry) => Unsubscribe;

/** Returns the most recently registered entry that is still registered, and a stable `register`. */
export function useRegistry<Entry>(): [Entry | undefined, Register<Entry>] {
  const [entries, setEntries] = useState<Entry[]>([]);

  const register = useCallback((entry: Entry) => {
    setEntries(current => [...current, entry]);
    return () => setEntries(current => current.filter(other => other !== entry));
  }, []);

  return [entries.at(-1), register];
}
