import type { StoreApi } from 'zustand/vanilla';

/** The part of a zustand store that `useStore` needs. Only the store's owner changes it. */
export type ReadableStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;
