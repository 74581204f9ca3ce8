import { useContext } from 'react';
import { useStore } from 'zustand';
import { LayersContext } from '../context/LayersProvider';

export const useLayers = (select) => useStore(useContext(LayersContext), select);

export const useHasOpenSheet = () => useLayers((layers) => layers.sheetIds.length > 0);

/** Gives `showToast({ text, action })`, where `action` is an optional `{ label, onPress }`. */
export const useShowToast = () => useLayers((layers) => layers.showToast);
