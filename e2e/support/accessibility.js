import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const everyRule = { rules: { 'target-size': { enabled: true } } };

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).options(everyRule).analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ rule: id, html, failureSummary })),
  );
  expect.soft(findings, `axe violations at ${page.url()}`).toEqual([]);
}
