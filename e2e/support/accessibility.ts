import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Fails, naming each element, if axe finds a WCAG 2.2 AA violation on the page as it stands. */
export async function expectAccessible(page: Page): Promise<void> {
  // Colours are measured as they are now, so a fade that is still running is given time to end.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page }).withTags(WCAG_22_AA).analyze();
    const findings = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary = '' }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
    );
    expect(findings).toEqual([]);
  }).toPass({ timeout: 20_000, intervals: [500, 2000, 15_000] });
}
