import type { StateCreator } from 'zustand';

const zustand = jest.requireActual<typeof import('zustand')>('zustand');
const resetCallbacks: (() => void)[] = [];

function createResettableStore<State>(initializer: StateCreator<State>) {
  const store = zustand.create(initializer);
  resetCallbacks.push(() => store.setState(store.getInitialState(), true));
  return store;
}

export const { createStore, useStore } = zustand;

/** The real `create`, in its plain and curried forms, which also registers the store for reset. */
export function create<State>(initializer?: StateCreator<State>) {
  return initializer ? createResettableStore(initializer) : createResettableStore;
}

export function resetStores(): void {
  resetCallbacks.forEach((resetStore) => resetStore());
}
