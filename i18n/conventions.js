const CENTS = { minimumFractionDigits: 2, maximumFractionDigits: 2 };

// Hermes has no `formatToParts` on iOS, so each habit is read off a formatted sample.
function readConventions(localeTag) {
  const november22 = new Date(2001, 10, 22, 17);
  const sample = (options) => new Intl.DateTimeFormat(localeTag, options).format(november22);
  const date = sample({ month: 'numeric', day: 'numeric' });
  const price = new Intl.NumberFormat(localeTag, { style: 'currency', currency: 'EUR' }).format(1);
  return {
    isMonthFirst: date.indexOf('11') < date.indexOf('22'),
    uses24HourClock: sample({ hour: 'numeric' }).includes('17'),
    isSymbolFirst: !price.startsWith('1'),
    groupedAmount: new Intl.NumberFormat(localeTag, CENTS),
    plainAmount: new Intl.NumberFormat(localeTag, { ...CENTS, useGrouping: false }),
  };
}

const known = new Map();

/** How a language is written in a region. Kept, since building an Intl formatter is slow. */
export function conventionsOf({ language, regionCode }) {
  const localeTag = regionCode ? `${language}-${regionCode}` : language;
  if (!known.has(localeTag)) known.set(localeTag, readConventions(localeTag));
  return known.get(localeTag);
}
