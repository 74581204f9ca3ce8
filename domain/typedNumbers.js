import { MAX_AMOUNT } from '../constants/limits';

const CURRENCY = '(?:[A-Z]{0,2}[$£€¥₹₩₪₺₽₴₦₱₫฿]|[A-Z]{3})';
const CURRENCY_AT_AN_END = new RegExp(`^${CURRENCY}|${CURRENCY}$`);
const NO_CENTS = /[.,][-–]+$/; // 12,- is how a round price is written in much of Europe.

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
// Groups of two are for lakhs, as in 1,00,000.
const GROUPED = /^([1-9]\d{0,2}([., '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function toPlainCharacters(text) {
  return (
    text
      .normalize('NFKC')
      // The last hex digit of an Arabic or Persian digit's code is its value.
      .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16)
      .replace(/٫/g, '.')
      .replace(/[٬’]/g, "'")
      .replace(/[\u200e\u200f\u061c]/g, '')
      .trim()
  );
}

function withoutCurrency(text, symbol) {
  if (symbol && text.startsWith(symbol)) return text.slice(symbol.length);
  if (symbol && text.endsWith(symbol)) return text.slice(0, -symbol.length);
  return text.replace(CURRENCY_AT_AN_END, '');
}

function splitAtDecimalMark(text) {
  const plain = PLAIN.exec(text);
  if (plain) return { whole: plain[1], decimals: plain[2] ?? '' };
  const grouped = GROUPED.exec(text);
  return grouped && { whole: grouped[1].replace(/\D/g, ''), decimals: grouped[3] ?? '' };
}

/** Reads an amount as people type it. Gives `{ amount }`, or `{ problem }` naming the cause. */
export function readAmount(typed, currencySymbol = '') {
  const text = withoutCurrency(toPlainCharacters(typed), toPlainCharacters(currencySymbol))
    .trim()
    .replace(NO_CENTS, '');
  if (text === '') return { problem: 'amountRequired' };
  if (/^[-−–]/.test(text)) return { problem: 'amountNegative' };
  if (THOUSANDS_OR_DECIMALS.test(text)) return { problem: 'amountUnclear' };

  const parts = /\d/.test(text) && splitAtDecimalMark(text);
  if (!parts) return { problem: 'amountNotANumber' };
  if (parts.decimals.length > 2) return { problem: 'amountDecimals' };

  const amount = Number(`${parts.whole}.${parts.decimals}`);
  return amount > MAX_AMOUNT ? { problem: 'amountTooLarge' } : { amount };
}

/** NaN for anything but digits. */
export function readWholeNumber(typed) {
  const text = toPlainCharacters(typed);
  return /^\d+$/.test(text) ? Number(text) : NaN;
}
