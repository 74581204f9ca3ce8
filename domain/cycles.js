/** The one table behind the form, the totals and the roll-forward. `rare` ones start folded. */
export const CYCLES = {
  monthly: { months: 1, perYear: 12 },
  quarterly: { months: 3, perYear: 4 },
  semiannual: { months: 6, perYear: 2 },
  annual: { months: 12, perYear: 1 },
  weekly: { days: 7, perYear: 52, rare: true },
  fourWeekly: { days: 28, perYear: 13, rare: true },
  fourMonthly: { months: 4, perYear: 3, rare: true },
};

export const CYCLE_NAMES = Object.keys(CYCLES);
