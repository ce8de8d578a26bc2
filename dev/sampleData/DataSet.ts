import type { TransitionLogEntry } from '../../src/domain/transitionLog';
import type { SeedData } from '../../test/seedDatabase';

export interface DataSet extends SeedData {
  /** Oldest first. */
  logEntries?: TransitionLogEntry[];
}

export type DataSource = 'sample' | 'large' | DataSet;
