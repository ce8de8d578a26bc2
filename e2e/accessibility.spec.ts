import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { listScreenStates } from './support/screenStates';

for (const { name, arrange } of listScreenStates()) {
  test(`${name} has no serious or critical axe finding`, async ({ page, preview }) => {
    await arrange(preview);
    await preview.waitUntilIdle();

    // Legacy mode opens no second page, which only a cross-origin frame needs.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .include(['iframe', 'body'])
      // The drawn status bar is not part of the app.
      .exclude(['iframe', '.system-bars'])
      .analyze();

    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
    expect(findings).toEqual([]);
  });
}
