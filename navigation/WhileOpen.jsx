import { useIsFocused } from '@react-navigation/native';
import { OnTopContext } from '../context/OnTopContext';
import { useIsRouteOpen } from '../hooks/useOpenRoutes';

/**
 * The drawer never unmounts a screen. This gives each the life it would have in a stack: it keeps
 * its state under the screens it opened, and starts afresh once left or given other params.
 */
export default function WhileOpen({ route, children }) {
  const isFocused = useIsFocused();
  const isOpen = useIsRouteOpen(route.name);
  if (!isFocused && !isOpen) return null;
  return (
    <OnTopContext key={JSON.stringify(route.params)} value={isFocused}>
      {children}
    </OnTopContext>
  );
}
