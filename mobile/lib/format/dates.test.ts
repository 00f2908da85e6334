import { dateTimeIn, dayIn } from './dates';

test('each zone has its own day and time', () => {
  const moment = new Date('2027-03-01T16:05:00Z');
  expect(dateTimeIn('Asia/Taipei', moment)).toBe('2027-03-02T00:05');
  expect(dateTimeIn('America/New_York', moment)).toBe('2027-03-01T11:05');
});

test('a zone that the device does not know gives the device’s own day', () => {
  expect(dayIn('Europe/Newly_Named', new Date(2027, 2, 1, 23, 59))).toBe('2027-03-01');
});
