import { expect, test } from 'vitest';
import { startServer, type Person } from '../testing';
import { upload } from '../testing/client';
import { publishForm, roleStep, submitForm } from '../testing/forms';

const server = await startServer();

async function commentsToldTo(person: Person) {
  return (await person.call('GET /notifications')).items.filter(({ type }) => type === 'commented').length;
}

test.each([
  { holders: 100, toldToSilent: 2 },
  { holders: 101, toldToSilent: 0 },
])(
  'of $holders holders, one who has written nothing hears of $toldToSilent comments',
  async ({ holders, toldToSilent }) => {
    const { admin, addPerson } = await server.addCompany();
    const applicant = await addPerson('Emma');
    const speaker = await addPerson('Speaker', { roles: ['crew'] });
    const silent = await addPerson('Silent', { roles: ['crew'] });
    const others = Array.from({ length: holders - 2 }, (_, index) => `Crew,crew${index}@example.com,crew`);
    await admin.call('POST /users/import', { body: upload('staff.csv', ['name,email,roles', ...others].join('\n')) });
    const { id } = await submitForm(applicant, await publishForm(admin, { route: [roleStep('crew', 'all')] }));

    await speaker.call('POST /records/:id/comments', { params: { id }, body: { body: 'Which site is it for?' } });
    await applicant.call('POST /records/:id/comments', { params: { id }, body: { body: 'The north one.' } });

    expect(await Promise.all([applicant, speaker, silent].map(commentsToldTo))).toEqual([1, 1, toldToSilent]);
  },
);
