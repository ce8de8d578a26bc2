import { Mutex } from 'async-mutex';
import { Database } from '../db/Database';
import type { AppDependencies } from '../platform/AppDependencies';

/** The extra argument of every thunk. There is one per process. */
export interface ServiceContext extends Omit<AppDependencies, 'sqlDriver' | 'databaseFile'> {
  database: Database;
  /** Each keeps two runs of the same multi-step work from interleaving. */
  mutexes: Record<'geofences' | 'notifications' | 'snapshots' | 'transitions', Mutex>;
  /** What this process has posted, by notification id, including what the user has dismissed. */
  postedFireAtById: Map<string, number>;
}

export function createServiceContext(dependencies: AppDependencies): ServiceContext {
  return {
    ...dependencies,
    database: new Database(dependencies),
    mutexes: {
      geofences: new Mutex(),
      notifications: new Mutex(),
      snapshots: new Mutex(),
      transitions: new Mutex(),
    },
    postedFireAtById: new Map(),
  };
}
