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

export function formatMoney(amount: string | number, locale: string, currency: string): string {
  return formatFor(locale, currency).format(Number(amount));
}
