import { expect, publishTemplate, PURCHASE, submitForm, test } from './support';
import { button } from './support/filling';
import { untilLive } from './support/form-detail';

/**
 * A headless browser has no notification tray, so this one stands in for it, with the tab out of sight. As on Android
 * and iOS, only a service worker may raise a notification.
 */
function phoneTray() {
  const tray = (window.tray = new Set());
  window.Notification = class {
    static permission = 'granted';
    constructor() {
      throw new TypeError('Illegal constructor. Use ServiceWorkerRegistration.showNotification() instead.');
    }
  };
  ServiceWorkerRegistration.prototype.getNotifications = async () => [...tray];
  ServiceWorkerRegistration.prototype.showNotification = async (title, options) => {
    const notification = { title, ...options, close: () => tray.delete(notification) };
    tray.add(notification);
  };
  Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Runs in the service worker, and gives what it asked of the system. Only a real tap may bring a window forward. */
async function tapNotification(data) {
  const asked = [];
  WindowClient.prototype.focus = async () => asked.push('focus');
  clients.openWindow = async (path) => asked.push(`open ${path}`);
  const notification = { data, close: () => asked.push('close') };
  await new Promise((waitUntil) =>
    dispatchEvent(Object.assign(new Event('notificationclick'), { notification, waitUntil })),
  );
  return asked;
}

test('a phone’s browser raises a notification, and a tap opens its form even after the app was closed', async ({
  company,
  openApp,
}) => {
  const template = await publishTemplate(company.admin);
  const page = await openApp(company.manager, { serviceWorkers: 'allow' });
  await untilLive(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const [worker] = page.context().serviceWorkers();
  await page.evaluate(phoneTray);
  const tray = () => page.evaluate(() => [...window.tray].map(({ title, body, data }) => ({ title, body, data })));

  const first = await submitForm(company.employee, template);
  const second = await submitForm(company.employee, template);
  await company.employee.api.call('POST /records/:id/remind', { params: { id: second.id } });
  await expect.poll(tray).toMatchObject([
    { title: PURCHASE.name, body: 'Emma Employee needs your approval.' },
    { title: PURCHASE.name, body: 'Emma Employee is still waiting for you.' },
  ]);
  const [request, reminder] = await tray();

  expect(await worker.evaluate(tapNotification, request.data)).toEqual(['close', 'focus']);
  await expect(page).toHaveURL(`/records/${first.id}`);
  await expect(button(page, 'Approve')).toBeVisible();

  await page.goto('about:blank');
  await expect
    .poll(() => worker.evaluate(tapNotification, reminder.data))
    .toEqual(['close', `open /records/${second.id}`]);
});
