import { describe, expect, test } from 'vitest';
import { decide, reassignTask, submit } from '..';
import { fieldsOf } from '../testing/fixtures';
import { awayTo, gone, manager, role, submitted, user } from '../testing/submitted-form';

const hr = { roles: ['hr'] };
const legal = { roles: ['legal'] };
const admin = { roles: ['admin'] };
const hrOrLegal = { ...role('hr'), secondChoice: 'legal' };
const fields = fieldsOf(
  { key: 'about', type: 'user' },
  { key: 'others', type: 'table', columns: fieldsOf({ key: 'who', type: 'user' }) },
);
const grievance = (route, people, values = {}) =>
  submitted(
    route,
    { ann: { managerId: 'boss' }, boss: {}, head: {}, admin, ...people },
    { confidential: true, departments: { root: { headId: 'head' } }, fields, values },
  );

describe('a confidential form', () => {
  test('is kept from superiors, stand-ins and the people in its fields, whatever role they hold', () => {
    const people = { boss: hr, head: hr, x: hr, y: hr, admin: { roles: ['admin', 'hr'], standsIn: ['hr'] } };
    const values = { about: 'x', others: [{ who: 'y' }] };
    expect(grievance([hrOrLegal], { ...people, hana: hr, lena: legal }, values).holders()).toEqual(['hana']);
    expect(grievance([hrOrLegal], { ...people, lena: legal }, values).holders()).toEqual(['lena']);
    expect(() => grievance([hrOrLegal], people, values)).toThrow('No approver for step 1; contact your administrator.');
    expect(() => grievance([user('boss')], {})).toThrow('No approver for step 1');
  });

  test('reaches the manager only by a manager step, and not even then if it is about them', () => {
    const people = { boss: hr, hana: hr, lena: legal };
    const form = grievance([manager, role('hr')], people);
    expect(form.approve('boss').holders()).toEqual(['hana']);
    expect(() => form.pass('hana', 'boss')).toThrow('confidential');
    expect(grievance([{ ...manager, secondChoice: 'legal' }], people, { about: 'boss' }).holders()).toEqual(['lena']);
  });

  test('from the only holder of its role goes to the second choice, and never to a fallback reviewer', () => {
    const form = grievance([hrOrLegal], { ann: hr, lena: legal });
    expect([form.holders(), form.states()]).toEqual([['lena'], ['skipped', 'current']]);
    expect(() => grievance([hrOrLegal], { ann: hr })).toThrow('No approver for step 1');
  });

  test('is passed, delegated and reassigned only to people whom its route names', () => {
    const form = grievance([hrOrLegal], { hana: hr, lena: legal, boss: legal, x: legal, dan: {} }, { about: 'x' });
    for (const toId of ['boss', 'head', 'x', 'dan', 'ann']) {
      const refusal = `This form is confidential, so it cannot go to ${toId}.`;
      expect(() => form.pass('hana', toId)).toThrow(refusal);
      expect(() => form.run(reassignTask, { actorId: 'admin', approvalId: form.taskOf('hana'), toId })).toThrow(
        refusal,
      );
      expect(form.change('hana', awayTo(toId)).holders()).toEqual(['hana']);
    }
    expect(form.change('hana', awayTo('lena')).holders()).toEqual(['lena']);
  });

  test('stays with the other holder when one leaves, then waits, tells the admins once and moves on by itself', () => {
    const form = grievance([role('hr')], { hana: { ...hr, managerId: 'dan' }, hugo: hr, dan: {} });
    expect(form.change('hana', gone).holders()).toEqual(['hugo']);
    expect(form.change('hugo', gone).holders()).toEqual([]);
    expect(form.notices).toEqual([{ type: 'approver_needed', userIds: ['admin'], role: 'hr' }]);
    expect([form.change('boss', hr).holders(), form.notices]).toEqual([[], []]);
    expect(form.change('dan', hr).approve('dan').flow.status).toBe('approved');
  });

  test('waits at a later step that has lost its people', () => {
    const form = grievance([role('hr'), role('legal')], { hana: hr, lena: legal }).change('lena', gone);
    expect(form.approve('hana').holders()).toEqual([]);
    expect(form.notices).toMatchObject([{ type: 'approver_needed', role: 'legal' }]);
  });

  test('stays kept from a former manager, and from someone whom only an earlier round named', () => {
    const form = grievance([role('hr')], { hana: hr, boss: hr, x: hr, dan: {} }, { about: 'x' });
    form.run(decide, { actorId: 'hana', approvalId: form.taskOf('hana'), decision: 'returned', comment: 'More' });
    form.change('ann', { managerId: 'dan' }).run(submit, { actorId: 'ann', values: {}, currency: 'USD' });
    expect(form.holders()).toEqual(['hana']);
  });

  test('on an "all" step needs a successor for a leaver, but none for someone who is now excluded', () => {
    const people = { hana: hr, hugo: hr, dan: {} };
    const short = grievance([role('hr', 'all')], people).change('hugo', gone);
    expect(short.approve('hana').flow.status).toBe('in_review');
    expect(short.change('dan', hr).approve('dan').flow.status).toBe('approved');

    const promoted = grievance([role('hr', 'all')], people).change('ann', { managerId: 'hugo' });
    expect(promoted.approve('hana').flow.status).toBe('approved');
  });
});
