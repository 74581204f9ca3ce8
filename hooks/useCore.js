import { useContext } from 'react';
import { useStore } from 'zustand';
import { CoreContext } from '../context/CoreProvider';
import { toDay } from '../domain/days';

export const useCore = () => useContext(CoreContext);
export const useServices = () => useCore().services;
export const useActions = () => useCore().store.actions;

export const useLoadStatus = () => useStore(useCore().store.state, (state) => state.status);
export const useSafetyCopy = () => useStore(useCore().store.state, (state) => state.safetyCopy);
export const useHousehold = () => useStore(useCore().store.state, (state) => state.household);
export const useMembers = () => useStore(useCore().store.state, (state) => state.household.members);
export const useSettings = () =>
  useStore(useCore().store.state, (state) => state.household.settings);

export const usePlan = () => useStore(useCore().plan.state);

/** Changes each minute, and on each return to the foreground. */
export const useNow = () => useStore(useCore().phone, (state) => state.now);
export const useToday = () => useStore(useCore().phone, (state) => toDay(state.now));
export const useRegion = () => useStore(useCore().phone, (state) => state.region);
