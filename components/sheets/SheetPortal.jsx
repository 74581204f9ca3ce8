import { useContext } from 'react';
import { Portal } from 'react-native-paper';
import { OnTopContext } from '../../context/OnTopContext';

/** Lifts a sheet over the screens, for as long as its own screen is the one showing. */
export default function SheetPortal({ children }) {
  return useContext(OnTopContext) ? <Portal>{children}</Portal> : null;
}
