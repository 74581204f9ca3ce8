import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { planKind } from '../domain/planKind';
import { Refusal } from '../domain/Refusal';
import { ENTITLEMENT_KEY } from './storedFormat';

const STORE_TIMEOUT_MS = 10_000;

const REFUSAL_FOR_CODE = { cancelled: 'purchaseCancelled', refused: 'purchaseRefused' };

const entitlementSchema = v.object({
  active: v.boolean(),
  productId: v.nullish(v.string()),
  expiresAt: v.nullish(v.pipe(v.string(), v.isoTimestamp())),
  checkedAt: v.string(),
});

function withinTimeout(answer) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Refusal('storeTimedOut')), STORE_TIMEOUT_MS);
    answer
      .then(resolve, (error) =>
        reject(new Refusal(REFUSAL_FOR_CODE[error?.code] ?? 'storeUnreachable')),
      )
      .finally(() => clearTimeout(timer));
  });
}

/** The household's plan: the app store's last answer, cached, or null while there has been none. */
export function createPlan({ services: { entitlements, storage, clock }, enqueue }) {
  const state = createStore(() => ({ entitlement: null, isChecking: false }));

  function remember(status) {
    const entitlement = v.parse(entitlementSchema, {
      ...status,
      checkedAt: clock.now().toISOString(),
    });
    state.setState({ entitlement });
    // The cache only stands in for the store, so losing it costs nothing.
    enqueue(() => storage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement))).catch(() => {});
    return entitlement;
  }

  // An answer that comes after the timeout still counts: the person may have paid.
  const ask = (answer) => withinTimeout(answer.then(remember));

  return {
    state,

    async loadCache() {
      try {
        const cached = JSON.parse(await storage.getItem(ENTITLEMENT_KEY));
        // The store itself may have answered by now.
        state.setState(({ entitlement }) => ({
          entitlement: entitlement ?? v.parse(entitlementSchema, cached),
        }));
      } catch {
        // A missing or bad cache is the same as no answer yet.
      }
    },

    /** The one check that locks editing. Only a definite "lapsed" does. */
    requireActive() {
      if (planKind(state.getState().entitlement) === 'lapsed') throw new Refusal('planLapsed');
    },

    /** If the store does not answer, the cached answer stands. */
    async refresh() {
      state.setState({ isChecking: true });
      await ask(entitlements.getStatus()).catch(() => {});
      state.setState({ isChecking: false });
    },

    listProducts: () => withinTimeout(entitlements.getProducts()),
    purchase: (productId) => ask(entitlements.purchase(productId)),
    restore: () => ask(entitlements.restore()),
  };
}
