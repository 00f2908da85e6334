// Forms as companies have them, each built from nothing in the Builder, filled in, approved, printed and exported.
import { expect, test } from './support';
import {
  addChoice,
  addField,
  addFormula,
  buildField,
  choose,
  openMoreSettings,
  startTemplate,
  turnOn,
} from './support/building';
import { attachFiles, button, chip, input, receiptPhoto, shown, startForm } from './support/filling';
import { approveAndPrint, expectWorkedOut, exportRecords, publishForManager, submit } from './support/form-journey';
import { createList, pasteItems } from './support/lists';
import { INSPECTION_LINES } from './support/quick-forms';

const journey = test.extend({
  async walk({ company, openApp }, use) {
    await use(async ({ name, build, fill, read, exported }) => {
      const admin = await openApp(company.admin, { path: '/admin/templates' });
      await startTemplate(admin, name);
      await build(admin);
      await publishForManager(admin);

      const applicant = await openApp(company.employee, { path: '/new' });
      await startForm(applicant, name);
      await fill(applicant);

      const manager = await openApp(company.manager, { path: await submit(applicant) });
      await approveAndPrint(manager, read);
      expect(await exportRecords(manager, name)).toMatchObject([{ Status: 'Approved', ...exported }]);
    });
  },
});

async function type(page, answers) {
  for (const [label, text] of Object.entries(answers)) await input(page, label).fill(text);
}

journey('a timesheet with a night shift', ({ walk }) =>
  walk({
    name: 'Shift sheet',
    async build(page) {
      await addField(page, 'Hourly rate', 'Money');
      await buildField(page, 'Shifts', 'Table', async () => {
        await addField(page, 'Day', 'Date');
        await addField(page, 'Start', 'Time');
        await addField(page, 'Finish', 'Time');
        await addFormula(page, 'Hours', 'Number', 'HOURS({Start}, {Finish})');
      });
      await buildField(page, 'Total hours', 'Number', () => choose(page, 'Calculation', 'Total of Hours in Shifts'));
      await addFormula(page, 'Pay', 'Money', '{Total hours} * {Hourly rate}');
    },
    async fill(page) {
      await type(page, { 'Hourly rate': '12.51', Day: '2026-03-02', Start: '09:00', Finish: '17:00' });
      await button(page, 'Add row to Shifts').tap();
      await type(page.getByRole('group', { name: 'Row 2' }), { Start: '22:00', Finish: '06:30' });
      await expectWorkedOut(page, { Hours: '8.5', 'Total hours': '16.5', Pay: '$206.42' });
    },
    read: [/22:00.*06:30.*8\.5/s, /Total hours\s*16\.5/, /Pay\s*\$206\.42/],
    exported: { Shifts: expect.stringMatching(/22:00.*06:30.*8\.5/), 'Total hours': '16.5', Pay: '206.42' },
  }),
);

journey('mileage at a rate from a list', ({ walk }) =>
  walk({
    name: 'Own vehicle trip',
    async build(page) {
      await buildField(page, 'Vehicle', 'One choice', async () => {
        await turnOn(page, 'Use a shared list');
        await createList(page, 'Vehicles');
        await pasteItems(page, 'Name; Rate\nCar; 0.45\nVan; 0.585');
        await button(page, 'Import').tap();
        await expect(page.getByRole('dialog')).toHaveCount(0);
        await button(page, 'Back').tap();
        await openMoreSettings(page);
        await choose(page, 'Starts with', 'A set answer');
        await chip(page, 'Default answer', 'Car').tap();
      });
      await addField(page, 'Miles', 'Number');
      await addFormula(page, 'Due', 'Money', '{Miles} * LOOKUP({Vehicle}, “Rate”)');
    },
    async fill(page) {
      await type(page, { Miles: '101' });
      await expectWorkedOut(page, { Due: '$45.45' });
      await chip(page, 'Vehicle', 'Van').tap();
      await expectWorkedOut(page, { Due: '$59.09' });
    },
    read: [/Vehicle\s*Van/, /Miles\s*101/, /Due\s*\$59\.09/],
    exported: { Vehicle: 'Van', Miles: '101', Due: '59.09' },
  }),
);

journey('a claim in two currencies that settles an advance', ({ walk }) =>
  walk({
    name: 'Trip settlement',
    async build(page) {
      await buildField(page, 'Costs', 'Table', async () => {
        await addChoice(page, 'Paid in', 'EUR', 'JPY');
        await buildField(page, 'Amount', 'Money', async () => {
          await openMoreSettings(page);
          await choose(page, 'Currency', 'As chosen in Paid in');
        });
        await addField(page, 'Rate', 'Number');
        await addFormula(page, 'In dollars', 'Money', '{Amount} * {Rate}');
      });
      await addField(page, 'Advance', 'Money');
      await addFormula(page, 'Owed to me', 'Money', 'MAX(SUM({Costs.In dollars}) - {Advance}, 0)');
      await addFormula(page, 'To pay back', 'Money', 'MAX({Advance} - SUM({Costs.In dollars}), 0)');
    },
    async fill(page) {
      await chip(page, 'Paid in', 'EUR').tap();
      await type(page, { Amount: '180.50', Rate: '1.09', Advance: '250' });
      await expectWorkedOut(page, { 'In dollars': '$196.75', 'Owed to me': '$0.00', 'To pay back': '$53.25' });
      await button(page, 'Add row to Costs').tap();
      const second = page.getByRole('group', { name: 'Row 2' });
      await chip(second, 'Paid in', 'JPY').tap();
      await type(second, { Amount: '12900' });
      await expectWorkedOut(page, { 'To pay back': 'not worked out yet' });
      await type(second, { Rate: '0.0065' });
      await expectWorkedOut(page, { 'In dollars': '$83.85', 'Owed to me': '$30.60', 'To pay back': '$0.00' });
    },
    read: [/€180\.50/, /\$196\.75/, /¥12,900/, /0\.0065/, /\$83\.85/, /Owed to me\s*\$30\.60/, /To pay back\s*\$0\.00/],
    exported: {
      Costs: expect.stringMatching(/EUR.*180\.5.*196\.75.*JPY.*12,?900.*83\.85/s),
      Advance: '250',
      'Owed to me': '30.6',
      'To pay back': '0',
    },
  }),
);

journey('leave in working days across a holiday', async ({ company, walk }) => {
  await company.admin.api.call('PATCH /company', { body: { holidays: ['2026-12-25'] } });
  await walk({
    name: 'Days away',
    async build(page) {
      await addField(page, 'Away', 'Date range');
      await addFormula(page, 'Days taken', 'Number', 'WORKDAYS({Away.start}, {Away.end})');
      await buildField(page, 'Days left', 'Number', async () => {
        await openMoreSettings(page);
        await turnOn(page, 'Accept only if…');
        await type(page, { Formula: '{Days left} >= {Days taken}', Message: 'You have too few days left.' });
      });
    },
    async fill(page) {
      await type(page, { 'Days left': '4', 'Away, from': '2026-12-23', 'Away, to': '2026-12-30' });
      await button(page, 'Submit').tap();
      await expect(shown(page, 'You have too few days left.')).toBeVisible();
      await type(page, { 'Away, to': '2026-12-29' });
      await expectWorkedOut(page, { 'Days taken': '4' });
    },
    read: [/23.*29 Dec 2026/, /Days taken\s*4/],
    exported: { Away: '2026-12-23 to 2026-12-29', 'Days taken': '4' },
  });
});

journey('a 12-line inspection where a failed line needs a note and a photo', ({ walk }) =>
  walk({
    name: 'Truck walkround',
    async build(page) {
      async function requireOnFail() {
        await openMoreSettings(page);
        await turnOn(page, 'Require only if…');
        await choose(page, 'Field', 'Result');
        await choose(page, 'Value', 'Fail');
      }
      await buildField(page, 'Parts', 'Table', async () => {
        await addField(page, 'Item');
        await addChoice(page, 'Result', 'Pass', 'Fail');
        await buildField(page, 'Note', 'Text', requireOnFail);
        await buildField(page, 'Photo', 'Photos or files', requireOnFail);
        await openMoreSettings(page);
        await choose(page, 'Starts with', 'Set rows');
        await type(page, { Rows: INSPECTION_LINES.join('\n') });
        await turnOn(page, 'Checklist');
      });
      await addFormula(page, 'Faults', 'Number', 'COUNTIF({Parts.Result}, "Fail")');
    },
    async fill(page) {
      const line = (name) => page.getByRole('group', { name, exact: true });
      for (const name of INSPECTION_LINES) await chip(line(name), 'Result', name === 'Horn' ? 'Fail' : 'Pass').tap();
      await expectWorkedOut(page, { Faults: '1' });
      await button(page, 'Submit').tap();
      await expect(line('Horn').getByRole('alert')).toHaveCount(2);
      await type(page, { Note: 'No sound' });
      await attachFiles(page, 'Photo', await receiptPhoto(page, 'horn.jpg'));
    },
    read: [/Tyres.*Pass.*Horn.*Fail.*No sound.*Fire extinguisher/s, /Faults\s*1/],
    exported: { Parts: expect.stringContaining('Horn; Result: Fail; Note: No sound; Photo: 1'), Faults: '1' },
  }),
);
