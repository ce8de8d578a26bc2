import { Database } from '../../src/db/Database';
import { insertLogEntry } from '../../src/db/repositories/transitionLogRepository';
import type { AppDependencies } from '../../src/platform/AppDependencies';
import { seedDatabase } from '../../test/seedDatabase';
import { useDeviceStore } from '../device/deviceStore';
import { buildLargeDataSet } from './largeDataSet';
import { buildSampleDataSet } from './sampleDataSet';

const DATA_SET_BUILDERS = { sample: buildSampleDataSet, large: buildLargeDataSet };

export async function insertPendingData(dependencies: AppDependencies): Promise<void> {
  const { pendingData } = useDeviceStore.getState();
  if (pendingData === null) {
    return;
  }
  useDeviceStore.setState({ pendingData: null });
  const nowMs = dependencies.clock.getNowMs();
  const dataSet =
    typeof pendingData === 'string' ? DATA_SET_BUILDERS[pendingData](nowMs) : pendingData;

  await new Database(dependencies).write(async sql => {
    await seedDatabase(sql, dataSet);
    for (const logEntry of dataSet.logEntries ?? []) {
      await insertLogEntry(sql, logEntry);
    }
  });
}
