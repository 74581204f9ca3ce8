import { addDays } from 'date-fns/addDays';

const PRODUCTS = [
  { id: 'wewent.monthly', period: 'monthly', price: '£1.99' },
  { id: 'wewent.annual', period: 'annual', price: '£14.99' },
];
const DAYS_LEFT = { trial: 14, lapsed: -1, 'wewent.monthly': 30, 'wewent.annual': 365 };

const failure = (code) => Object.assign(new Error(`The store answered: ${code}`), { code });

/** An `Entitlements` with a trial and two plans, which answers after `delayMs`. */
export class FakeEntitlements {
  /** trial, active, lapsed, or refusing, which is lapsed with every purchase turned down. */
  state = 'trial';
  delayMs = 0;
  isReachable = true;
  /** Whether the person backs out of the store's purchase sheet. */
  cancelsPurchase = false;

  #productId = PRODUCTS[0].id;

  constructor({ clock = { now: () => new Date() } } = {}) {
    this.clock = clock;
  }

  setState(state) {
    this.state = state;
  }

  async getStatus() {
    await this.#reachStore();
    return this.#status();
  }

  async getProducts() {
    await this.#reachStore();
    return PRODUCTS;
  }

  async purchase(productId) {
    await this.#reachStore();
    if (this.cancelsPurchase) throw failure('cancelled');
    if (this.state === 'refusing') throw failure('refused');
    this.state = 'active';
    this.#productId = productId;
    return this.#status();
  }

  async restore() {
    await this.#reachStore();
    if (this.state === 'refusing') throw failure('refused');
    return this.#status();
  }

  async #reachStore() {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (!this.isReachable) throw failure('unreachable');
  }

  #status() {
    const active = this.state === 'trial' || this.state === 'active';
    const productId = this.state === 'active' ? this.#productId : null;
    const daysLeft = DAYS_LEFT[productId ?? (active ? 'trial' : 'lapsed')];
    return { active, productId, expiresAt: addDays(this.clock.now(), daysLeft).toISOString() };
  }
}
