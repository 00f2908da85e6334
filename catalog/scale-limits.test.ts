import { checkTemplate } from '@form-approval/core';
import { expect, test } from 'vitest';
import { catalog, catalogIn } from '.';

const named = (currency: string, name: string) => catalogIn(currency).find((template) => template.name === name)!;

test('limits on money follow the currency, in steps, fields and help texts', () => {
  const { route, fields } = named('JPY', 'Expense claim');
  expect(route.at(-1)?.when).toEqual({ field: 'total', op: 'gt', value: 500_000 });
  expect(fields.find(({ key }) => key === 'total')?.help).toBe('Above 500,000, an executive also approves.');
  const columns = fields.flatMap((field) => field.columns ?? []);
  expect(columns.find(({ key }) => key === 'amount')).toMatchObject({ min: 0.01, max: 5_000_000 });
  expect(named('KWD', 'Expense claim').route.at(-1)?.when?.value).toBe(1500);
});

test('limits on days and the like stay, as does everything in a currency near the dollar', () => {
  expect(named('JPY', 'Leave request')).toEqual(named('USD', 'Leave request'));
  expect(catalogIn('EUR')).toEqual(catalog);
});

test('no text quotes an unscaled limit, and every scaled template can be published', () => {
  const quoted = (templates: unknown) => JSON.stringify(templates).match(/ \d+(,\d{3})+/g) ?? [];
  const inDollars: string[] = quoted(catalog);
  expect(quoted(catalogIn('VND')).filter((amount) => inDollars.includes(amount))).toEqual([]);
  for (const template of catalogIn('VND')) expect(checkTemplate(template), template.name).toEqual({});
});
