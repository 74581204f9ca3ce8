import { createContext, useEffect, useState } from 'react';
import { createCore } from '../store/createCore';

export const CoreContext = createContext(null);

export default function CoreProvider({ services, children }) {
  const [core] = useState(() => createCore(services));
  useEffect(() => core.start(), [core]);
  return <CoreContext value={core}>{children}</CoreContext>;
}
