import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const everyRule = { rules: { 'target-size': { enabled: true } } };

export async function expectAccessible(page) {
  // A page that is still loading has nothing to check.
  await expect(page.locator('h1').filter({ visible: true }).first()).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).options(everyRule).analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ rule: id, html, failureSummary })),
  );
  expect.soft(findings, `axe violations at ${page.url()}`).toEqual([]);
}
