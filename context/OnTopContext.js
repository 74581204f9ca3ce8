import { createContext } from 'react';

/** False inside a screen that another covers. Unlike `useIsFocused`, it can be read anywhere. */
export const OnTopContext = createContext(true);
