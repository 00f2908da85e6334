import { randomUUID } from 'node:crypto';
import type { Template } from '@form-approval/core';
import { answerAll } from '../../catalog/testing/answers';
import { upload, type Client } from './client';

/** Fills in every field of a template, files included, and submits it. */
export async function submitFilled(applicant: Client, template: Template, colleagueId: string) {
  const id = randomUUID();
  const save = (values = {}) => applicant.call('POST /records', { body: { id, templateId: template.id, values } });
  async function attach(fieldKey: string) {
    const body = upload('sample.txt', 'Sample', { recordId: id, fieldKey });
    return (await applicant.call('POST /attachments', { body })).id;
  }
  await save();
  await save(await answerAll(template.fields, { colleagueId, attach }));
  return applicant.call('POST /records/:id/submit', { params: { id } });
}
