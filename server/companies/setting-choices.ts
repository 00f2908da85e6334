import type { Reply } from '@form-approval/core/api';

type Choices = Reply<'GET /company/choices'>;

let choices: Choices | undefined;

/** The server lists these because a phone's JavaScript engine cannot. */
export function listSettingChoices(): Choices {
  const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
  return (choices ??= {
    timeZones: [...new Set(['UTC', ...Intl.supportedValuesOf('timeZone')])].map((id) => ({ id, name: zoneName(id) })),
    currencies: Intl.supportedValuesOf('currency').map((id) => ({ id, name: currencyNames.of(id) ?? id })),
  });
}

function zoneName(timeZone: string): string {
  const parts = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' }).formatToParts();
  return parts.find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
}
