const formats = new Map<string, Intl.NumberFormat>();

/** Making a format costs far more than using one. */
function formatFor(locale: string, currency?: string): Intl.NumberFormat {
  const key = `${locale} ${currency ?? ''}`;
  let format = formats.get(key);
  if (!format) {
    format = new Intl.NumberFormat(
      locale,
      currency
        ? { style: 'currency', currency, minimumFractionDigits: 2, maximumFractionDigits: 2 }
        : { maximumFractionDigits: 15 },
    );
    formats.set(key, format);
  }
  return format;
}

export function formatNumber(value: number, locale: string): string {
  return formatFor(locale).format(value);
}

/** What may stand for the currency beside an amount: for CAD, that is “CAD”, “CA$” and “$”. */
export function currencySigns(currency: string, locale: string): string[] {
  const signIn = (tag: string, currencyDisplay: 'symbol' | 'narrowSymbol'): string =>
    new Intl.NumberFormat(tag, { style: 'currency', currency, currencyDisplay, minimumFractionDigits: 0 })
      .format(0)
      .replace(formatNumber(0, tag), '');
  // Only English from outside the United States writes “US$”.
  return [currency, ...[locale, 'en', 'en-GB'].map((tag) => signIn(tag, 'symbol')), signIn('en', 'narrowSymbol')];
}

export function formatMoney(amount: string | number, locale: string, currency: string): string {
  return formatFor(locale, currency).format(Number(amount));
}
