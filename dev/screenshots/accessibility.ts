import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** Returns one line for each serious or critical axe violation on `page`. */
export async function findAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ resultTypes: ['violations'] })`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes: [node] }) => `${id}: ${node?.failureSummary} ${node?.html}`,
    );
}
