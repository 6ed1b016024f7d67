import { getNumberFormat } from './intlCache';

// The server uses the same table. ICU's own varies between versions.
const ZERO_DECIMAL_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW MGA PYG RWF UGX VND VUV XAF XOF XPF'.split(
    ' ',
  );
const THREE_DECIMAL_CURRENCIES = 'BHD JOD KWD OMR TND'.split(' ');

const MAX_PRICE_CENTS = 99_999_999;
const CURRENCY_SIGNS = /[$¢£¥\u20A0-\u20C0]/g;
const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d*))?$/;
// Grouping is unambiguous only beside a different decimal separator.
const GROUPED_AMOUNT = /^(\d{1,3}([.,'’])\d{3}(?:\2\d{3})*)(?!\2)[.,](\d+)$/;

const getMinorUnitDigits = currency => {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) {
    return 0;
  }
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
};

const formatMinorUnits = (cents, currency, locale, options) => {
  const digitCount = getMinorUnitDigits(currency);
  return getNumberFormat(locale, {
    ...options,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  }).format(cents / 10 ** digitCount);
};

export const formatMoney = (cents, currency, locale) =>
  formatMinorUnits(cents, currency, locale, { style: 'currency', currency });

/** Formats `cents` as editable text that parsePrice accepts. */
export const formatPriceInput = (cents, currency, locale) => {
  const hasDecimalComma = getNumberFormat(locale).format(0.5).includes(',');
  const text = formatMinorUnits(cents, currency, 'en-US', {
    useGrouping: false,
  });
  return hasDecimalComma ? text.replace('.', ',') : text;
};

export const getCurrencySymbol = (currency, locale) =>
  formatMoney(0, currency, locale)
    .replace(/0([.,]0+)?/, '')
    .trim();

const normalizeAmount = (text, currency) =>
  text
    .toUpperCase()
    .replace(currency, '')
    .replace(CURRENCY_SIGNS, '')
    .trim()
    .replace(/\s(?=\d{3}(\D|$))/g, '')
    .replace(
      GROUPED_AMOUNT,
      (match, integer, separator, fraction) =>
        `${integer.replace(/\D/g, '')}.${fraction}`,
    );

/**
 * Parses a typed price, with a decimal point or comma, into minor units.
 * @returns {{cents: number} | {error: string}} `error` is a field error code.
 */
export const parsePrice = (text, currency) => {
  if (text.trim() === '') {
    return { error: 'required' };
  }
  const amount = normalizeAmount(text, currency);
  const match = PLAIN_AMOUNT.exec(amount);
  if (!match || !/\d/.test(amount)) {
    return { error: 'invalidPrice' };
  }
  const [, integer, fraction = ''] = match;
  const digitCount = getMinorUnitDigits(currency);
  if (fraction.length > digitCount) {
    return { error: digitCount === 0 ? 'noDecimals' : 'tooManyDecimals' };
  }
  const cents = Number(integer + fraction.padEnd(digitCount, '0'));
  if (cents === 0) {
    return { error: 'priceNotPositive' };
  }
  return cents > MAX_PRICE_CENTS ? { error: 'priceTooHigh' } : { cents };
};

/** Rounds half up, as the server does. */
export const getPercentSaved = (originalPriceCents, priceCents) =>
  Math.round(((originalPriceCents - priceCents) * 100) / originalPriceCents);

/** Returns what a store receives of `totalCents`; the fee rounds half up. */
export const getNetCents = (totalCents, feePercent) => {
  const feeBasisPoints = Math.round(feePercent * 100);
  return totalCents - Math.round((totalCents * feeBasisPoints) / 10_000);
};
