import { useNavigationState } from '@react-navigation/native';
import { isTab } from '../constants/tabs';

// The drawer has a history but no stack. The last tab in that history and the screens opened since
// are what a stack would hold.
export function openRouteNames({ history, routes }) {
  const names = history
    .filter(({ type }) => type === 'route')
    .map(({ key }) => routes.find((route) => route.key === key).name);
  return names.slice(names.findLastIndex(isTab));
}

export const useCurrentTab = () => useNavigationState((state) => openRouteNames(state)[0]);

export const useIsRouteOpen = (name) =>
  useNavigationState((state) => openRouteNames(state).includes(name));
