import { CATEGORIES, type Category } from '../templates';

const SERIAL_PREFIXES: Record<Category, string> = {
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

export interface SerialSearch {
  category: Category;
  /** As much of the day's yyyyMMdd as was typed. */
  dayStart: string;
  /** What matching serial numbers start with. */
  serialStart: string;
}

/** Reads search text as the start of a serial number, in any letter case, with or without its dashes. */
export function readSerialSearch(typed: string): SerialSearch | undefined {
  const [, prefix, dayStart = '', count] =
    /^([A-Z]{3})(?=[-\d]|\s\d)[-\s]?(\d{0,8})(?:[-\s]?(\d*))$/.exec(typed.trim().toUpperCase()) ?? [];
  const category = CATEGORIES.find((candidate) => SERIAL_PREFIXES[candidate] === prefix);
  return category && { category, dayStart, serialStart: serialSeries(category, dayStart) + (count ? `-${count}` : '') };
}
