import { createContext, useState } from 'react';
import { createStore } from 'zustand/vanilla';

export const LayersContext = createContext(null);

/** What lies over the screens: the ids of the open sheets, lowest first, and one toast. */
const createLayers = () =>
  createStore((set) => ({
    sheetIds: [],
    addSheet: (id) => set(({ sheetIds }) => ({ sheetIds: [...sheetIds, id], toast: null })),
    removeSheet: (id) =>
      set(({ sheetIds }) => ({ sheetIds: sheetIds.filter((other) => other !== id) })),

    toast: null,
    showToast: (next) => set(({ toast }) => ({ toast: { ...next, key: (toast?.key ?? 0) + 1 } })),
    hideToast: () => set({ toast: null }),
  }));

export default function LayersProvider({ children }) {
  const [layers] = useState(createLayers);
  return <LayersContext value={layers}>{children}</LayersContext>;
}
