import { expect, PASSWORD, publishTemplate } from '../support';
import {
  button,
  drawSignature,
  input,
  landedRecordId,
  openSegment,
  shown,
  startForm,
  takePhoto,
} from '../support/filling';
import { headline, stop, untilLive } from '../support/form-detail';
import { inviteNewcomer, SIGNED_CLAIM } from '../support/main-job';
import { test } from './fixtures';

test('through the screens, a newcomer joins and files a claim, and each side sees the other act live', async ({
  cluster,
  company,
  openApp,
}) => {
  await publishTemplate(company.admin, SIGNED_CLAIM);
  const baseURL = cluster.url;
  const manager = await openApp(company.manager, { baseURL });
  await expect(shown(manager, 'Nothing waiting for you.')).toBeVisible();
  await untilLive(manager);

  const applicant = await openApp(null, { baseURL, path: await inviteNewcomer(company), permissions: ['camera'] });
  await input(applicant, 'Password').fill(PASSWORD);
  await button(applicant, 'Join').tap();
  await startForm(applicant, SIGNED_CLAIM.name);
  await input(applicant, 'Purpose').fill('Taxi to 台北');
  await input(applicant, 'Amount').fill('1250.5');
  await takePhoto(applicant, 'Receipts');
  await button(applicant, 'Signature: Tap to sign').tap();
  await drawSignature(applicant);
  await button(applicant, 'Done').tap();
  await button(applicant, 'Submit').tap();
  await landedRecordId(applicant);
  await expect(headline(applicant)).toContainText('with Marco Manager');

  await button(manager, /Nora Newcomer needs your approval/).tap();
  await expect(manager.getByRole('img', { name: 'Signature: Signed' })).toBeVisible();
  await button(manager, /^Open Photo /).tap();
  const photo = manager.getByRole('dialog').locator('img').first();
  await expect.poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThanOrEqual(1600);
  await button(manager, 'Close').tap();
  await button(manager, 'Approve').tap();

  await expect(stop(applicant, 'Step 1, Manager: Approved')).toContainText('Marco Manager');
  await button(applicant, 'Back').tap();
  await openSegment(applicant, 'Done');
  await expect(button(applicant, /Taxi to 台北/)).toContainText('$1,250.50');
});
