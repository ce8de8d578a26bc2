import { test } from '../support/fixtures';
import { listScreenStates } from '../support/screenStates';

for (const { name, arrange } of listScreenStates()) {
  test(name, async ({ preview }, { project }) => {
    await arrange(preview);
    await preview.waitUntilIdle();

    await preview.screen.screenshot({
      path: `screenshots/${project.name}/${name}.png`,
      animations: 'disabled',
      style: '.phone { border-radius: 0 !important }',
    });
  });
}
