import { randomUUID } from 'node:crypto';
import type { EndpointName } from '@form-approval/core/api';
import { PASSWORD, upload, type TestServer } from '../../testing';
import { decideOn, decisionOn, publishForm, saveDraft, submitForm, templateWith, userStep } from '../../testing/forms';

export type Furnished = Awaited<ReturnType<typeof furnishCompany>>;
export type IdName = keyof Furnished['ids'];

/** A company with one of everything. All of its text holds `mark`. */
export async function furnishCompany(server: TestServer, mark: string) {
  const company = await server.addCompany({ name: mark, adminName: mark, adminEmail: `${mark}@example.com` });
  const { admin } = company;
  const employee = await company.addPerson(`${mark} employee`, { managerId: admin.id });
  const invited = await admin.call('POST /users', { body: { name: mark, email: `${mark}.invited@example.com` } });
  const department = await admin.call('POST /departments', { body: { name: `${mark} team` } });
  const template = await publishForm(admin, {
    name: mark,
    fields: [
      { key: 'note', type: 'text' },
      { key: 'who', type: 'user' },
      { key: 'file', type: 'attachment' },
      { key: 'about', type: 'record' },
    ],
    browseScope: { departmentIds: [], userIds: [admin.id], roles: [] },
  });
  const unpublished = await admin.call('PUT /templates/:id', {
    params: { id: randomUUID() },
    body: templateWith({ name: mark }),
  });
  const list = await admin.call('PUT /lists/:id', {
    params: { id: randomUUID() },
    body: { name: mark, items: [{ name: mark }] },
  });
  const draft = await saveDraft(employee, template, { note: mark });
  const attachment = await employee.call('POST /attachments', {
    body: upload(`${mark}.txt`, mark, { recordId: draft.id, fieldKey: 'file' }),
  });
  const record = await submitForm(employee, template, { note: mark });
  await submitForm(employee, template, { note: mark, about: record.id });
  const comment = await employee.call('POST /records/:id/comments', { params: record, body: { body: mark } });
  const added = await admin.call('POST /users', { body: { name: mark, email: `added.${randomUUID()}@example.com` } });
  const { approvals } = await admin.call('POST /records/:id/add-approver', {
    params: record,
    body: { approvalId: decisionOn(record, admin).body.approvalId, userId: added.user.id, when: 'after' },
  });
  const returned = await decideOn(await submitForm(employee, template, { note: mark }), admin, 'returned');
  const device = randomUUID();
  await employee.call('POST /devices', { body: { pushId: device, platform: 'ios' } });

  const ids = {
    user: invited.user.id,
    department: department.id,
    template: template.id,
    unpublished: unpublished.id,
    list: list.id,
    draft: draft.id,
    attachment: attachment.id,
    record: record.id,
    approval: decisionOn(record, admin).body.approvalId,
    addedApproval: approvals.at(-1)?.id ?? '',
    returned: returned.id,
    comment: comment.id,
    device,
  };
  return { ...company, employee, ids };
}

export interface SampleCall {
  /** The employee by default. */
  by?: 'admin';
  params?: object;
  query?: object;
  body?: object;
  file?: { name: string; content: string; parts?: Record<string, string> };
  /** Ids that the client picks, that only filter or that a draft merely holds, so a foreign one need not be refused. */
  mayBeForeign?: IdName[];
}

type SignedInEndpoint = Exclude<
  EndpointName,
  'GET /health' | 'POST /company/check' | 'POST /auth/register' | 'POST /auth/login' | 'POST /auth/end-session'
>;

/** A valid call of every route that needs a session, with an id in each place that takes one. */
export function sampleCalls(ids: Furnished['ids']): Record<SignedInEndpoint, SampleCall> {
  const by = 'admin';
  const [user, template, draft, record] = [ids.user, ids.template, ids.draft, ids.record].map((id) => ({
    params: { id },
  }));
  const scope = { departmentIds: [ids.department], userIds: [ids.user], roles: [] };
  const values = { who: ids.user, file: [ids.attachment], about: ids.record };
  const task = { approvalId: ids.approval, toId: ids.user };
  return {
    'POST /auth/logout': {},
    'POST /auth/logout-others': {},
    'POST /auth/password': { body: { currentPassword: PASSWORD, newPassword: 'another long phrase' } },
    'PATCH /company': { by, body: { currency: 'EUR' } },
    'GET /company/choices': { by },
    'GET /me': {},
    'PATCH /me': { body: { away: { from: '2040-01-01', to: '2040-01-02', delegateId: ids.user } } },

    'GET /departments': {},
    'POST /departments': { by, body: { name: 'New', parentId: ids.department, headId: ids.user } },
    'PATCH /departments/:id': { by, params: { id: ids.department }, body: { headId: ids.user } },
    'GET /users': {},
    'GET /users/:id': user,
    'POST /users': {
      by,
      body: {
        name: 'New',
        email: 'new@example.com',
        departmentId: ids.department,
        managerId: ids.user,
        roles: ['hr'],
        roleScopes: { hr: [ids.department] },
      },
    },
    'PATCH /users/:id': { by, ...user, body: { departmentId: ids.department, status: 'deactivated' } },
    'POST /users/:id/invitation': { by, ...user },
    'DELETE /users/:id/invitation': { by, ...user },
    'POST /invitations': { by },
    'POST /users/import': { by, file: { name: 'staff.csv', content: 'name,email\nNew,new@example.com' } },
    'GET /users/import/sample': { by },
    'GET /roles': { by },
    'GET /setup': { by },
    'GET /audit': { by },

    'GET /lists': {},
    'GET /lists/:id': { params: { id: ids.list } },
    'PUT /lists/:id': { by, params: { id: ids.list }, body: { name: 'New', items: [] }, mayBeForeign: ['list'] },
    'DELETE /lists/:id': { by, params: { id: ids.list } },
    'POST /lists/read-file': { by, file: { name: 'list.csv', content: 'name\nNew' } },
    'POST /lists/read-text': { by, body: { text: 'New' } },

    'GET /templates': { by, query: { manage: 'true' } },
    'GET /templates/summaries': { by, query: { manage: 'true' } },
    'GET /templates/browsable': { by },
    'GET /templates/:id': template,
    'GET /templates/:id/working-copy': { by, ...template },
    'PUT /templates/:id': {
      by,
      ...template,
      body: templateWith({ route: [userStep({ id: ids.user })], useScope: scope, browseScope: scope }),
      mayBeForeign: ['template'],
    },
    'DELETE /templates/:id': { by, params: { id: ids.unpublished } },
    'POST /templates/:id/publish': { by, ...template },
    'POST /templates/:id/retire': { by, ...template },
    'GET /templates/:id/last-answers': template,
    'POST /templates/:id/warnings': { ...template, body: { values: {}, recordId: ids.draft }, mayBeForeign: ['draft'] },
    'POST /templates/:id/route-preview': {
      ...template,
      body: { values: {}, recordId: ids.draft },
      mayBeForeign: ['draft'],
    },
    'POST /templates/try-route': {
      by,
      body: { template: templateWith({ route: [userStep({ id: ids.user })] }), applicantId: ids.user, values: {} },
    },

    'GET /records': { by, query: { view: 'browse', templateId: ids.template }, mayBeForeign: ['template'] },
    'GET /records/counts': {},
    'GET /records/export': { by, query: { templateId: ids.template } },
    'GET /records/export/count': { by, query: { templateId: ids.template } },
    'GET /records/waiting': { by },
    'POST /records': {
      body: { id: ids.draft, templateId: ids.template, values },
      mayBeForeign: ['draft', 'user', 'attachment', 'record'],
    },
    'GET /records/:id': record,
    'DELETE /records/:id': draft,
    'GET /records/:id/related': record,
    'GET /records/:id/estimate': record,
    'GET /records/:id/warnings': record,
    'POST /records/:id/submit': draft,
    'POST /records/:id/decision': { by, ...record, body: { approvalId: ids.approval, decision: 'approved' } },
    'POST /records/:id/withdraw': record,
    'POST /records/:id/view': { by, ...record },
    'POST /records/:id/remind': record,
    'POST /records/:id/pass': { by, ...record, body: task },
    'POST /records/:id/add-approver': {
      by,
      ...record,
      body: { approvalId: ids.approval, userId: ids.user, when: 'after' },
    },
    'POST /records/:id/remove-approver': { by, ...record, body: { approvalId: ids.addedApproval } },
    'POST /records/:id/set-aside': { params: { id: ids.returned } },
    'POST /records/:id/reassign': { by, ...record, body: task },
    'POST /records/:id/comments': { ...record, body: { id: ids.comment, body: 'ours' }, mayBeForeign: ['comment'] },

    'POST /attachments': {
      file: { name: 'ours.txt', content: 'ours', parts: { recordId: ids.draft, fieldKey: 'file', id: ids.attachment } },
      mayBeForeign: ['attachment'],
    },
    'GET /attachments/:id': { params: { id: ids.attachment } },

    'GET /records/:id/events': record,
    'GET /events': {},
    'GET /notifications': { by },
    'POST /notifications/read': { by, body: { recordId: ids.record }, mayBeForeign: ['record'] },
    'GET /devices': {},
    'POST /devices': { body: { pushId: ids.device, platform: 'ios' }, mayBeForeign: ['device'] },
    'DELETE /devices/:pushId': { params: { pushId: ids.device }, mayBeForeign: ['device'] },
  };
}
