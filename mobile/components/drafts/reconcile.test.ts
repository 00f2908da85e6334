import { draftOf, hasUnsavedWork, newDraft, onLatestVersion } from './draft';
import { reconcile } from './reconcile';

const fields = [
  { key: 'item', label: 'Item', type: 'text' },
  { key: 'amount', label: 'Amount', type: 'money' },
  { key: 'paid', label: 'Paid', type: 'checkbox' },
  { key: 'quote', label: 'Quote', type: 'attachment' },
  { key: 'lines', label: 'Lines', type: 'table', columns: [{ key: 'what', label: 'What', type: 'text' }] },
];
const template = { id: 'purchase', version: 1, fields };
const DESK = { item: 'Desk', amount: '420.00' };
const QUOTE = { fileName: 'quote.pdf', mime: 'application/pdf', sizeBytes: 9 };

function recordWith(changes = {}): any {
  const empty = { attachments: [], people: {}, timeline: [], earlierRounds: [] };
  return {
    ...empty,
    id: 'form',
    template,
    status: 'draft',
    round: 0,
    revision: 1,
    urgent: false,
    values: DESK,
    ...changes,
  };
}
const savedElsewhere = (values) => recordWith({ revision: 2, values: { ...DESK, ...values } });
const submitted = (values = {}) => recordWith({ status: 'in_review', round: 1, values: { ...DESK, ...values } });

/** The saved draft, with these values entered on this device since. */
function edited(values = {}, rest = {}, record = recordWith()) {
  const draft = draftOf(record);
  return { ...draft, isKept: true, content: { ...draft.content, values: { ...DESK, ...values } }, ...rest };
}

describe('while the form is still a draft', () => {
  test('changes stay when the server has nothing new', () => {
    const { next } = reconcile(edited({ item: 'Lamp' }), recordWith());
    expect(next).toMatchObject({ content: { values: { item: 'Lamp' } } });
    expect(next.otherVersion).toBeUndefined();
    expect(hasUnsavedWork(next)).toBe(true);
  });

  test.each([
    ['nothing', {}],
    ['an unticked box, an empty row and another spelling of the amount', { paid: false, lines: [{}], amount: '420' }],
  ])("a draft that differs by %s takes another device's answers", (_name, values) => {
    const { next } = reconcile(edited(values), savedElsewhere({ item: 'Chair' }));
    expect(next).toMatchObject({ revision: 2, content: { values: { item: 'Chair' } } });
    expect(hasUnsavedWork(next)).toBe(false);
  });

  test('a refused save of unchanged answers is no conflict', () => {
    const { next } = reconcile(
      edited({}, { sent: { values: DESK, urgent: false } }),
      savedElsewhere({ item: 'Chair' }),
    );
    expect(next.content.values.item).toBe('Chair');
  });

  test('changes on both devices are held side by side, on a revision that the server will refuse', () => {
    expect(reconcile(edited({ amount: '99.00' }), savedElsewhere({ item: 'Chair' })).next).toMatchObject({
      revision: 1,
      content: { values: { item: 'Desk', amount: '99.00' } },
      otherVersion: { content: { values: { item: 'Chair', amount: '420.00' } } },
    });
  });

  test('a save whose reply was lost is recognised, even if the change has been undone since', () => {
    const sent = { values: { ...DESK, item: 'Lamp' }, urgent: false };
    const { next } = reconcile(edited({}, { sent }), savedElsewhere({ item: 'Lamp' }));
    expect(next).toMatchObject({ revision: 2, content: { values: DESK } });
    expect([next.sent, next.otherVersion, hasUnsavedWork(next)]).toEqual([undefined, undefined, true]);
  });

  test('a file that has not been uploaded stays due when another device saves', () => {
    const draft = edited({ quote: ['file'] }, {}, recordWith({ values: { ...DESK, quote: ['file'] } }));
    draft.content.files = { file: QUOTE };
    const { next } = reconcile(draft, savedElsewhere({ item: 'Chair', quote: ['file'] }));
    expect(next.content).toMatchObject({ values: { item: 'Chair' }, files: { file: QUOTE } });
    expect(hasUnsavedWork(next)).toBe(true);
  });

  describe('a new version of the template', () => {
    const newer = { ...template, version: 2, fields: [...fields.slice(1), { key: 'why', label: 'Why', type: 'text' }] };

    test("is no change of the user's", () => {
      const { next } = reconcile(onLatestVersion(edited(), newer), savedElsewhere({ amount: '5.00' }));
      expect([next.template.version, next.content.values]).toEqual([2, { amount: '5.00' }]);
    });

    test("does not hide another device's answer in a new field", () => {
      const record = recordWith({ template: newer, revision: 2, values: { amount: '420.00', why: 'Back pain' } });
      expect(reconcile(edited({ amount: '1.00' }), record).next.otherVersion.content.values.why).toBe('Back pain');
    });
  });
});

describe('once the form has been submitted', () => {
  test.each([
    ['it is unchanged here', edited(), submitted({ item: 'Chair' })],
    ['its changes were submitted', edited({ amount: '5' }), submitted({ amount: '5.00', item: 'Chair' })],
  ])('the draft goes if %s', (_name, draft, record) => {
    expect(reconcile(draft, record)).toEqual({ next: undefined, hasLateChanges: false });
  });

  test('changes that were not submitted need a draft of their own, in any round', () => {
    expect(reconcile(edited({ item: 'Lamp' }), submitted()).hasLateChanges).toBe(true);
    const returned = edited({ item: 'Lamp' }, {}, recordWith({ status: 'returned', round: 1 }));
    expect(reconcile(returned, { ...submitted(), round: 2 }).hasLateChanges).toBe(true);
  });

  test('a form that has been returned since takes its place, and is compared as it was submitted', () => {
    const earlierRounds = [{ round: 1, values: { ...DESK, item: 'Lamp' } }];
    const record = { ...submitted({ item: 'Chair' }), status: 'returned', earlierRounds };
    expect(reconcile(edited({ item: 'Lamp' }), record)).toMatchObject({
      next: { round: 1, content: { values: { item: 'Chair' } } },
      hasLateChanges: false,
    });
  });
});

describe('when the server has no such form', () => {
  test('an unchanged draft goes, and a changed one stays and says why', () => {
    expect(reconcile(edited(), undefined).next).toBeUndefined();
    expect(reconcile(edited({ item: 'Lamp' }), undefined).next).toMatchObject({
      revision: 0,
      content: { values: { item: 'Lamp' } },
      notes: [expect.stringContaining('deleted on another device')],
    });
  });

  test('a first save that never arrived is no deletion', () => {
    const draft = {
      ...newDraft('form', template, edited().content),
      isKept: true,
      sent: { values: DESK, urgent: false },
    };
    expect(reconcile(draft, undefined).next).toEqual({ ...draft, sent: undefined });
  });
});
