import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Preview } from './Preview';

const STATES_DIRECTORY = join(__dirname, '../states');

export interface ScreenState {
  /** `<screen>-<state>`. It names the tests and the screenshot files. */
  name: string;
  /** Opens the preview and brings the phone into the state. */
  arrange(preview: Preview): Promise<void>;
}

/** Collects the `states` export of every file in e2e/states. */
export function listScreenStates(): ScreenState[] {
  return readdirSync(STATES_DIRECTORY).flatMap(
    fileName => require(join(STATES_DIRECTORY, fileName)).states,
  );
}
