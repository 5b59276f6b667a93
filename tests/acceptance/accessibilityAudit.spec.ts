import { expect, test } from '../fixtures';
import { findAccessibilityViolations } from '../fixtures/accessibilityAudit';

test('the audit reports each kind of violation', async ({ page }) => {
  await page.setContent(`
    <html lang="en"><title>Violations</title>
    <button style="width: 44px; height: 44px"></button>
    <p style="color: #999">Low contrast</p>
    <button style="width: 44px; height: 43px">Small</button>
    <div tabindex="0" style="height: 44px">No role</div>`);

  const violations = await findAccessibilityViolations(page);

  const ruleIds = violations.map(violation => violation.split(':')[0]);
  expect(ruleIds).toEqual(['button-name', 'color-contrast', 'target-size', 'target-role']);
});
