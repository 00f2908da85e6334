// Signing in, Me, administration, the Template Builder and Browse.
import { checkCompany } from '../support/signing-in';
import { input } from '../support/filling';
import type { Stop } from './harness';

export const builderStops: Stop[] = [
  { name: 'Company check', who: 'nobody' },
  {
    name: 'Sign in',
    async steps(page, { long }) {
      await checkCompany(page, long.code);
      await input(page, 'Work e-mail').waitFor();
    },
  },
  { name: 'Me', who: 'admin', path: '/me' },
  { name: 'Browse', steps: (page) => page.getByRole('tab', { name: 'Browse' }).tap() },
  { name: 'A template with long names', who: 'long admin', path: ({ long }) => `/admin/templates/${long.template.id}` },
];
