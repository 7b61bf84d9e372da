// Constructing an Intl formatter calls into the platform on Hermes and costs far more than using it.
const numberFormats = new Map<string, Intl.NumberFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function getCachedFormat<Format>(
  cache: Map<string, Format>,
  key: string,
  createFormat: () => Format,
): Format {
  const format = cache.get(key) ?? createFormat();
  cache.set(key, format);
  return format;
}

export const MAX_DISPLAYED_DECIMAL_COUNT = 6;

export function getNumberFormat(locale: string): Intl.NumberFormat {
  return getCachedFormat(
    numberFormats,
    locale,
    () => new Intl.NumberFormat(locale, { maximumFractionDigits: MAX_DISPLAYED_DECIMAL_COUNT }),
  );
}

/** The raised maximum keeps the decimals of an amount in a currency that has none, such as JPY. */
export function getCurrencyFormat(locale: string, currencyCode: string): Intl.NumberFormat {
  return getCachedFormat(
    numberFormats,
    `${locale} ${currencyCode}`,
    () =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency: currencyCode,
        maximumFractionDigits: MAX_DISPLAYED_DECIMAL_COUNT,
      }),
  );
}

/** Formats in UTC, with either the year or the weekday. */
export function getDateFormat(locale: string, includesYear: boolean): Intl.DateTimeFormat {
  return getCachedFormat(
    dateFormats,
    `${locale} ${includesYear}`,
    () =>
      new Intl.DateTimeFormat(locale, {
        timeZone: 'UTC',
        day: 'numeric',
        month: 'short',
        ...(includesYear ? { year: 'numeric' } : { weekday: 'short' }),
      }),
  );
}

/** Inspects formatted text, because Hermes on iOS has no `NumberFormat.formatToParts`. */
export function getDecimalSeparator(locale: string): '.' | ',' {
  return getNumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
}
