// Hermes has no Intl.supportedValuesOf. Codes that are also units or words, such as CUP, are omitted.
const CURRENCY_CODES = new Set(
  (
    'AED ARS AUD BDT BGN BRL CAD CHF CLP CNY COP CRC CZK DKK DOP EGP EUR GBP GHS HKD HUF IDR ILS ' +
    'INR ISK JPY KES KRW KWD KZT LKR MAD MXN MYR NGN NOK NZD PHP PKR PLN QAR RON RSD RUB SAR SEK ' +
    'SGD THB TRY TWD UAH USD UYU VND ZAR'
  ).split(' '),
);

// The first code is the default. Another applies if it is the device's currency.
const CODES_BY_SYMBOL = new Map<string, [string, ...string[]]>([
  ['$', ['USD', 'CAD', 'AUD', 'NZD', 'MXN', 'SGD', 'HKD', 'TWD', 'ARS', 'CLP', 'COP']],
  ['€', ['EUR']],
  ['euro', ['EUR']],
  ['£', ['GBP']],
  ['¥', ['JPY', 'CNY']],
  ['￥', ['JPY', 'CNY']],
  ['₹', ['INR']],
  ['₩', ['KRW']],
  ['₽', ['RUB']],
  ['₺', ['TRY']],
  ['₪', ['ILS']],
  ['zł', ['PLN']],
  ['kč', ['CZK']],
  ['kr', ['SEK', 'NOK', 'DKK', 'ISK']],
  ['kr.', ['DKK', 'ISK']],
  ['fr.', ['CHF']],
  ['us$', ['USD']],
  ['ca$', ['CAD']],
  ['c$', ['CAD']],
  ['au$', ['AUD']],
  ['a$', ['AUD']],
  ['nz$', ['NZD']],
  ['r$', ['BRL']],
]);

/** Returns the codes that `text`, a currency symbol or code, can stand for. */
export function findCurrencyMarker(text: string): [string, ...string[]] | undefined {
  const code = text.toUpperCase();
  return CURRENCY_CODES.has(code) ? [code] : CODES_BY_SYMBOL.get(text.toLowerCase());
}

export function resolveCurrencyCode(text: string, deviceCurrencyCode: string): string | null {
  if (text === deviceCurrencyCode) return text;
  const codes = findCurrencyMarker(text);
  if (!codes) return null;
  return codes.includes(deviceCurrencyCode) ? deviceCurrencyCode : codes[0];
}

/** Finds the currency in a header such as "Price (EUR)" or "Preis in €". */
export function findHeaderCurrencyCode(header: string, deviceCurrencyCode: string): string | null {
  for (const word of header.split(/[\s()[\]_/]+/).reverse()) {
    const code = resolveCurrencyCode(word, deviceCurrencyCode);
    if (code) return code;
  }
  return null;
}
