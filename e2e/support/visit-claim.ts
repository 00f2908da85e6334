// A sample form with times, formatted text, a note, a related form and an amount in a chosen currency.
import type { Page } from '@playwright/test';
import { chip, input } from './filling';
import type { TemplateSketch } from './forms';

export const VISIT_CLAIM = {
  name: 'Visit claim',
  fields: [
    { key: 'terms', label: 'Before you start', type: 'note', help: 'Claim within 30 days of the visit.' },
    { key: 'trip', label: 'Trip', type: 'record', required: true },
    { key: 'left', label: 'Left', type: 'datetime', required: true },
    { key: 'back', label: 'Back at', type: 'time', required: true },
    { key: 'nights', label: 'Nights', type: 'number', min: 0, decimals: 0 },
    { key: 'paidIn', label: 'Paid in', type: 'select', options: ['EUR', 'GBP'], required: true },
    { key: 'cost', label: 'Cost', type: 'money', currencyField: 'paidIn', required: true },
    { key: 'iban', label: 'Account', type: 'text', format: 'iban' },
    { key: 'host', label: 'Host', type: 'text', format: 'email' },
    { key: 'code', label: 'Cost code', type: 'text', mask: '##-###' },
  ],
} satisfies TemplateSketch;

/** Fills in all but the related form. */
export async function fillVisitClaim(page: Page): Promise<void> {
  await chip(page, 'Paid in', 'GBP').tap();
  const answers = {
    'Left, date': '2027-03-28',
    'Left, time': '02:30',
    'Back at': '18:45',
    Cost: '90.5',
    Account: 'de89370400440532013000',
    Host: 'host@example.com',
    'Cost code': '12345',
    Nights: '2',
  };
  for (const [label, text] of Object.entries(answers)) await input(page, label).fill(text);
}
