import { useEffect, useState } from 'react';
import { useCore } from '../../../hooks/useCore';

/** The plans on sale, or the store's `refusal`. With neither, the store has not answered yet. */
export function useProducts() {
  const { plan } = useCore();
  const [answer, setAnswer] = useState(null);
  const isWaiting = answer === null;

  useEffect(() => {
    if (!isWaiting) return;
    plan.listProducts().then(
      (products) => setAnswer({ products }),
      (refusal) => setAnswer({ refusal }),
    );
  }, [plan, isWaiting]);

  return { ...answer, onRetry: () => setAnswer(null) };
}
