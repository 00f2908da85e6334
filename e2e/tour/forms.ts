// New and Form Fill.
import type { Values } from '@form-approval/core';
import type { Page } from '@playwright/test';
import {
  attachFiles,
  button,
  drawSignature,
  input,
  openSegment,
  receiptPhoto,
  shown,
  startForm,
} from '../support/filling';
import { decide, publishTemplate, saveDraft, submitForm } from '../support/forms';
import { untilTemplatesKept, withLongLists } from '../support/kept-templates';
import { EVERY_TYPE } from '../support/sample-forms';
import type { Stop } from './harness';

const QUOTE = { name: '供应商报价单 2027 final.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4\n') };

const VISIT = {
  title: 'Bearing noise on line 3',
  reported: '2027-01-05',
  stay: { start: '2027-01-04', end: '2027-01-02' },
  site: 'Plant 12',
  parts: [
    { part: 'Bearing', count: 3, price: '1999.99' },
    { part: '耐高温密封圈（进口），含备件及安装工具一套', count: 12 },
  ],
};

async function submitWithErrors(page: Page): Promise<void> {
  await button(page, 'Submit').tap();
  await page.getByRole('alert').first().waitFor();
}

export const formsStops: Stop[] = [
  { name: 'New', who: 'employee', path: '/new' },
  {
    name: 'New, with no match',
    async steps(page) {
      await page.getByRole('searchbox').fill('zeppelin');
      await shown(page, 'No forms match.').waitFor();
    },
  },
  { name: 'A blank form', steps: (page) => startForm(page, 'Expense claim') },
  { name: 'A form with errors', steps: submitWithErrors },
  {
    name: 'A form offline',
    async steps(page) {
      await input(page, 'Purpose').fill('Trade fair in Hanover');
      await page.context().setOffline(true);
      await shown(page, 'Connect to submit.').waitFor();
    },
  },
  {
    name: 'Drafts',
    async steps(page) {
      await button(page, 'Back').tap();
      await openSegment(page, 'Draft');
      await shown(page, 'Trade fair in Hanover').waitFor();
    },
  },

  {
    name: 'Every field type, after a new version',
    who: 'long employee',
    options: { permissions: ['camera'] },
    async path({ long }) {
      const older = await publishTemplate(long.admin, { ...EVERY_TYPE, fields: EVERY_TYPE.fields.slice(0, -1) });
      const { id } = await saveDraft(long.employee, older, VISIT);
      await publishTemplate(long.admin, { ...EVERY_TYPE, id: older.id });
      return `/fill/${id}`;
    },
    async steps(page) {
      await shown(page, 'This form has a new version.').waitFor();
      await attachFiles(page, 'Evidence', await receiptPhoto(page, 'receipt.jpg'), QUOTE);
      await button(page, `Remove ${QUOTE.name}`).waitFor();
      await submitWithErrors(page);
    },
  },
  { name: 'Choosing a person', steps: (page) => button(page, /^Went with/).tap() },
  {
    name: 'Signing',
    async steps(page) {
      await page.keyboard.press('Escape');
      await button(page, 'Signature: Tap to sign').tap();
      await drawSignature(page);
    },
  },
  {
    name: 'A photo',
    async steps(page) {
      await button(page, 'Done').tap();
      await button(page, /^Open receipt/).tap();
    },
  },
  {
    name: 'The camera',
    async steps(page) {
      await button(page, 'Close').tap();
      await button(page, 'Take a photo for Evidence').tap();
      await button(page, 'Take photo').waitFor();
    },
  },
  {
    name: 'Files on their way',
    async steps(page) {
      await page.keyboard.press('Escape');
      await page.route('**/api/attachments', () => undefined);
      await button(page, 'Save Draft').tap();
      await shown(page, 'Uploading file 1 of 2').waitFor();
    },
    isLoading: true,
  },

  {
    name: 'A table that changed after a return',
    who: 'long manager',
    async path({ long: { admin, employee, manager } }) {
      const template = await publishTemplate(admin, { fields: EVERY_TYPE.fields.filter(({ columns }) => columns) });
      const part = (name: string, price: string): Values => ({ part: name, count: 2, price });
      const parts = [part('Bearing', '90.00'), part('Seal', '4.00'), { ...part('Oil', '7.00'), count: 9 }];
      const { id, revision } = await decide(
        manager,
        await submitForm(employee, template, { parts }),
        'returned',
        'Too dear.',
      );
      const values = { parts: [part('Bearing', '60.00'), part('Seal', '4.00'), part('Belt', '25.00')] };
      await employee.api.call('POST /records', { body: { id, templateId: template.id, revision, values } });
      await employee.api.call('POST /records/:id/submit', { params: { id }, body: { round: 2 } });
      return `/records/${id}`;
    },
  },
  {
    name: 'A returned form with long names',
    who: 'long employee',
    async path({ long }) {
      await decide(long.manager, long.record, 'returned', '请补充三家供应商的报价。 Add the delivery date too.');
      return `/fill/${long.record.id}`;
    },
  },
  {
    name: 'A form that could not be sent',
    async steps(page) {
      await page.route('**/api/records', (route) => route.abort());
      await button(page, 'Resubmit').tap();
      await button(page, 'Retry').waitFor();
    },
  },
  {
    name: 'New offline, with a form that is not on the device',
    who: 'long employee',
    async path({ long }) {
      // Either would fit on the device, but not both.
      await publishTemplate(long.admin, withLongLists('Stocktake, north', 50));
      await publishTemplate(long.admin, withLongLists('Stocktake, south', 51));
      return '/new';
    },
    async steps(page) {
      await untilTemplatesKept(page, 'Stocktake, north');
      await page.context().setOffline(true);
      await page.getByRole('searchbox').fill('Stocktake');
      await shown(page, 'Not on this device.').first().waitFor();
    },
  },
];
