import { expect, publishTemplate, test } from './support';
import { button, input, landedRecordId, shown, startForm } from './support/filling';

const permissions = ['clipboard-read', 'clipboard-write'];

async function select(box, from, to = from) {
  await box.tap();
  await box.evaluate((element, range) => element.setSelectionRange(...range), [from, to]);
}

async function press(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

async function paste(page, text) {
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await page.keyboard.press('ControlOrMeta+V');
}

/** Types as an input method does: each stage replaces the one before, and the last is committed. */
async function compose(page, ...stages) {
  const keyboard = await page.context().newCDPSession(page);
  for (const text of stages.slice(0, -1)) {
    await keyboard.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
  }
  await keyboard.send('Input.insertText', { text: stages.at(-1) });
}

test('a value that is edited in the middle, pasted into or composed with an IME is submitted as it shows', async ({
  company,
  openApp,
}) => {
  const amounts = ['Keyed', 'Pasted', 'Composed'];
  await publishTemplate(company.admin, {
    fields: [
      { key: 'item', label: 'Item', type: 'text' },
      ...amounts.map((label) => ({ key: label.toLowerCase(), label, type: 'money' as const })),
      { key: 'count', label: 'Count', type: 'number' },
    ],
  });
  const page = await openApp(company.employee, { permissions });
  await startForm(page, 'Team purchase');
  const [item, keyed, pasted, composed, count] = ['Item', ...amounts, 'Count'].map((label) => input(page, label));
  for (const box of [keyed, pasted, composed, count]) await box.fill('12500');
  await item.fill('A desk');
  await expect(keyed).toHaveValue('12,500.00');

  await select(keyed, 2);
  await press(page, 'Backspace', 'Backspace', '9');
  await expect(keyed).toHaveValue('9,500.00');

  await select(item, 2);
  await compose(page, 'd', 'da', '大');
  await paste(page, ' oak');
  await press(page, 'Space');

  await select(composed, 1);
  await compose(page, '３', '３４', '34');
  await expect(composed).toHaveValue('1342,500.00');

  await select(pasted, 3, 6);
  await paste(page, '750');
  await expect(pasted).toHaveValue('12,750.00');
  await pasted.selectText();
  await paste(page, '€50');
  await select(count, 6);
  await expect(shown(page, /another currency/)).toBeVisible();
  await pasted.selectText();
  await paste(page, '$1,050');

  await select(count, 6);
  await press(page, 'Backspace');
  await button(page, 'Submit').tap();
  const { values } = await company.employee.api.call('GET /records/:id', {
    params: { id: await landedRecordId(page) },
  });
  expect(values).toEqual({
    item: 'A 大 oak desk',
    keyed: '9500.00',
    pasted: '1050.00',
    composed: '1342500.00',
    count: 1250,
  });
});

test('the builder’s labels, options and limits are edited in the middle, pasted into and composed', async ({
  company,
  openApp,
}) => {
  const { id } = await publishTemplate(company.admin, {
    fields: [
      { key: 'way', label: 'Way', type: 'select', options: ['Air', 'Rail'] },
      { key: 'fare', label: 'Fare', type: 'money', max: 12_500 },
    ],
  });
  const page = await openApp(company.admin, { path: `/admin/templates/${id}`, permissions });
  await button(page, /^Fare/).tap();
  await select(input(page, 'Maximum'), 2);
  await press(page, 'Backspace', 'Backspace', '9');
  await expect(input(page, 'Maximum')).toHaveValue('9,500');
  await select(input(page, 'Label'), 0);
  await compose(page, 'p', 'piao', '票');
  await press(page, 'Space');
  await button(page, 'Done').tap();

  await button(page, /^Way/).tap();
  await select(input(page, 'Options'), 3);
  await press(page, 'Space');
  await paste(page, 'taxi');
  await press(page, 'Enter');
  await compose(page, 'c', 'chuan', '船');
  await button(page, 'Done').tap();
  await button(page, 'Publish').tap();
  await expect(shown(page, 'Version 2 is published.')).toBeVisible();
  expect((await company.admin.api.call('GET /templates/:id', { params: { id } })).fields).toMatchObject([
    { options: ['Air taxi', '船', 'Rail'], rewordings: [{ from: 'Air', to: 'Air taxi' }] },
    { label: '票 Fare', max: 9500 },
  ]);
});
