import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { gate } from '../testing/gate';
import { withSpreadsheet } from './receive-spreadsheet';

const request: any = {
  file: async () => ({ filename: 'list.csv', file: {}, toBuffer: async () => Buffer.from('Car') }),
};

test("a company's file waits for only one of another company's many", async () => {
  const { open, opened } = gate();
  const served: string[] = [];
  const uploads = ['busy', 'busy', 'busy', 'other'].map((companyId) =>
    withSpreadsheet(request, companyId, () => opened.then(() => served.push(companyId))),
  );
  await nextTurn();
  open();
  await Promise.all(uploads);
  expect(served).toEqual(['busy', 'other', 'busy', 'busy']);
});
