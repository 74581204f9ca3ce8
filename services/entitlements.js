const EVERYTHING_INCLUDED = { active: true, productId: null, expiresAt: null };

/** An `Entitlements` that is always active and sells nothing. Store billing replaces it. */
export const entitlements = {
  getStatus: async () => EVERYTHING_INCLUDED,
  getProducts: async () => [],
  async purchase() {
    throw Object.assign(new Error('Nothing is for sale'), { code: 'refused' });
  },
  restore: async () => EVERYTHING_INCLUDED,
};
