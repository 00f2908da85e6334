/** Currencies by roughly how many units buy what one US dollar does. Those near the dollar are not listed. */
const CURRENCIES_BY_SIZE: [size: number, codes: string][] = [
  [0.3, 'BHD KWD OMR'],
  [2, 'ANG AWG AZN BAM BBD BGN BZD FJD TOP XCG'],
  [3, 'AED BYN GEL ILS PEN PLN QAR SAR TMT TND WST XCD'],
  [5, 'BOB BRL CNH CNY DKK LYD MYR PGK RON TTD'],
  [10, 'BWP GHS GTQ HKD MAD MOP NOK SBD SCR SEK SVC TJS'],
  [20, 'CUP CZK ERN LSL MDL MVR MXN NAD SLE STN SZL ZAR ZMW'],
  [30, 'HNL NIO SRD THB TWD ZWG'],
  [50, 'AFN DOP EGP GMD MKD MRU MUR MZN PHP TRY UAH UYU'],
  [100, 'ALL BDT BTN CVE DZD HTG INR ISK JPY KES KGS NPR RSD RUB VUV XPF'],
  [200, 'DJF ETB GYD JMD LRD VED VES YER'],
  [300, 'AMD HUF LKR PKR'],
  [500, 'CRC KMF KZT SDG SOS XAF XOF'],
  [1000, 'AOA ARS CLP IQD KPW KRW NGN RWF'],
  [2000, 'MMK MWK TZS'],
  [3000, 'BIF CDF MNT UGX'],
  [5000, 'COP KHR MGA PYG SSP'],
  [10_000, 'GNF SYP UZS'],
  [20_000, 'IDR LAK SLL VND'],
  [100_000, 'LBP'],
  [500_000, 'IRR'],
];

/** It only sets the scale of approval limits, and converts no amount. */
export function unitsPerDollar(currency: string): number {
  return CURRENCIES_BY_SIZE.find(([, codes]) => codes.split(' ').includes(currency))?.[0] ?? 1;
}
