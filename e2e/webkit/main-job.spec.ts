import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { By } from 'selenium-webdriver';
import sharp from 'sharp';
import { test as base, expect, PASSWORD, publishTemplate, temporaryFolder } from '../support';
import { inviteNewcomer, SIGNED_CLAIM } from '../support/main-job';
import { byButton, byLabel, byText, WebKitPage } from '../support/webkit';

const test = base.extend<{ openInWebKit: (path: string) => Promise<WebKitPage> }>({
  // This suite needs no Chromium.
  launchOptions: [{}, { scope: 'worker' }],

  async openInWebKit({ server }, use, testInfo) {
    const pages: WebKitPage[] = [];
    await use(async (path) => {
      const page = await WebKitPage.open(server.url + path);
      pages.push(page);
      return page;
    });
    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== testInfo.expectedStatus) {
        await writeFile(testInfo.outputPath(`window-${index + 1}.png`), await page.driver.takeScreenshot(), 'base64');
      }
      await page.close();
    }
  },
});

test('a newcomer joins and files a claim with photos and a signature, and each side sees the other act live', async ({
  company,
  openInWebKit,
}) => {
  await publishTemplate(company.admin, SIGNED_CLAIM);
  const receipt = join(temporaryFolder(), 'receipt.jpg');
  await sharp({ create: { width: 4000, height: 3000, channels: 3, background: '#efe9dc' } }).toFile(receipt);
  const invoice = join(temporaryFolder(), 'invoice.pdf');
  await writeFile(invoice, '%PDF-1.4\n%%EOF\n');
  const [applicant, manager] = await Promise.all([openInWebKit(await inviteNewcomer(company)), openInWebKit('/')]);

  await test.step('the manager signs in', async () => {
    await manager.type('Company code', company.code);
    await manager.press(byButton('Continue'));
    await manager.type('Work e-mail', company.manager.email);
    await manager.type('Password', PASSWORD);
    await manager.press(byButton('Sign in'));
    await manager.see(byText('Nothing waiting for you.'));
    await manager.see(byText('Live'));
  });

  await test.step('the newcomer joins, fills in the form and submits it', async () => {
    await applicant.type('Password', PASSWORD);
    await applicant.press(byButton('Join'));
    await applicant.press(By.css('[role=tab][aria-label=New]'));
    await applicant.type('Search forms', SIGNED_CLAIM.name);
    await applicant.see(byLabel(`Forms matching ${SIGNED_CLAIM.name}`));
    await applicant.press(byButton(SIGNED_CLAIM.name));
    await applicant.type('Purpose', 'Taxi to the airport');
    await applicant.type('Amount', '1250.5');
    await applicant.chooseFile(byLabel('Choose photos for Receipts'), receipt);
    await applicant.see(byLabel('Open receipt.jpg'));
    await applicant.press(byLabel('Take a photo for Receipts'));
    await applicant.press(byLabel('Take photo'));
    await applicant.see(byLabel('Open Photo '));
    await applicant.chooseFile(byLabel('Attach a file to Receipts'), invoice);
    await applicant.see(byLabel('Open invoice.pdf'));
    await applicant.press(byLabel('Signature: Tap to sign'));
    const zigzag = [-120, -60, 0, 60, 120].map((x, index) => ({ x, y: index % 2 ? 30 : -30 }));
    await applicant.drag(byLabel('Signature pad'), zigzag);
    await applicant.press(byButton('Done'));
    await applicant.press(byButton('Submit'));
    await applicant.see(byText('with Marco Manager'));
  });

  await test.step('it arrives in To Do, and the manager reads and approves it', async () => {
    await manager.see(byLabel('To Do, 1 waiting'));
    await manager.press(byButton(SIGNED_CLAIM.name));
    await manager.see(byText('$1,250.50'));
    await manager.see(byLabel('Signature: Signed'));
    await manager.press(byLabel('Open receipt.jpg'));
    const shownWidth = () =>
      manager.driver.executeScript('return document.querySelector("[aria-modal] img")?.naturalWidth');
    await expect.poll(shownWidth).toBeGreaterThan(1000);
    expect(await shownWidth(), 'the photo was shrunk').toBeLessThan(4000);
    await manager.press(byLabel('Close'));

    await manager.type('Write a comment', 'One\nTwo\nThree\nFour');
    const hiddenHeight = 'const box = document.activeElement; return box.scrollHeight - box.clientHeight';
    await expect.poll(() => manager.driver.executeScript(hiddenHeight)).toBe(0);
    await manager.press(byButton('Approve'));
  });

  await applicant.see(byLabel('Step 1, Manager: Approved'));
  const id = (await applicant.driver.getCurrentUrl()).split('/').at(-1);
  expect(await company.manager.api.call('GET /records/:id', { params: { id } })).toMatchObject({
    status: 'approved',
    values: { purpose: 'Taxi to the airport', amount: '1250.50', signed: { strokes: [{ length: 5 }] } },
    attachments: [{ mime: 'image/jpeg' }, { mime: 'image/jpeg' }, { mime: 'application/pdf' }],
  });
  for (const page of [applicant, manager]) expect(await page.uncaughtErrors()).toEqual([]);

  await test.step('the PDF opens in a tab of its own', async () => {
    const { driver } = applicant;
    const appTab = await driver.getWindowHandle();
    await applicant.press(byLabel('Open invoice.pdf'));
    await expect.poll(() => driver.getAllWindowHandles()).toHaveLength(2);
    await driver.switchTo().window((await driver.getAllWindowHandles()).find((tab) => tab !== appTab));
    await expect.poll(() => driver.getCurrentUrl()).toMatch(/^blob:/);
  });
});
