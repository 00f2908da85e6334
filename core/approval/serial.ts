import type { Category } from '../templates';

export const SERIAL_PREFIXES: Record<Category, string> = {
  admin: 'ADM',
  business: 'BUS',
  finance: 'FIN',
  personnel: 'PER',
  information: 'INF',
  production: 'PRO',
  external: 'EXT',
};

/** The part of a serial number that one daily counter runs under, such as FIN-20260105. */
export function serialSeries(category: Category, day: string): string {
  return `${SERIAL_PREFIXES[category]}-${day.replaceAll('-', '')}`;
}

/** Past 9999 the number grows a digit. */
export function serialNumber(series: string, count: number): string {
  return `${series}-${String(count).padStart(4, '0')}`;
}
