// Times, formatted text, a note, a related form and a chosen currency, and an app that is too old.
import { button, input, shown } from '../support/filling';
import { publishTemplate, submitForm } from '../support/forms';
import { fillVisitClaim, VISIT_CLAIM } from '../support/visit-claim';
import type { Stage, Stop } from './harness';

let claimFormId = '';

async function startClaim({ long: { admin, employee } }: Stage): Promise<string> {
  await submitForm(employee, await publishTemplate(admin, { name: 'Site trip' }));
  ({ id: claimFormId } = await publishTemplate(admin, VISIT_CLAIM));
  return `/fill/${crypto.randomUUID()}?template=${claimFormId}`;
}

export const fieldsStops: Stop[] = [
  { name: 'A form with a note and times', who: 'long employee', path: startClaim },
  {
    name: 'Choosing a related form',
    async steps(page) {
      await button(page, 'Trip: Choose a form').tap();
      await page
        .getByRole('radio', { name: /^Site trip/ })
        .first()
        .waitFor();
    },
  },
  {
    name: 'Formatted text and a chosen currency',
    async steps(page) {
      await page
        .getByRole('radio', { name: /^Site trip/ })
        .first()
        .tap();
      await fillVisitClaim(page);
      await input(page, 'Cost code').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'A form that names another',
    async steps(page) {
      await button(page, 'Submit').tap();
      await button(page, /^Site trip/).waitFor();
      await page.getByRole('link', { name: 'host@example.com' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'A form with later forms',
    async steps(page) {
      await button(page, /^Site trip/).tap();
      await button(page, /^Visit claim/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'A text field with a pattern',
    who: 'long admin',
    path: () => Promise.resolve(`/admin/templates/${claimFormId}/field?field=code`),
  },
  {
    name: 'An app that is too old',
    who: 'long employee',
    async steps(page) {
      await page.route('**/api/**', (route) =>
        route.continue({ headers: { ...route.request().headers(), 'x-app-version': '0.0.1' } }),
      );
      const reloaded = page.waitForEvent('load');
      await page.getByRole('tab', { name: 'My Forms' }).tap();
      await reloaded;
      await shown(page, /^Update the app$/).waitFor();
    },
  },
];
