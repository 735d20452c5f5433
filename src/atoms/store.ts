import { atom, type createStore } from "jotai";

export type Store = ReturnType<typeof createStore>;

/** A value that start-up sets before anything reads it. */
export function providedAtom<T>(name: string) {
  const valueAtom = atom<T | null>(null);
  return atom(
    (get) => {
      const value = get(valueAtom);
      if (value === null) throw new Error(`${name} was read before start-up`);
      return value;
    },
    (_get, set, value: T) => set(valueAtom, value),
  );
}
