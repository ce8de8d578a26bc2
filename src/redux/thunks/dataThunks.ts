import type { UnknownAction } from '@reduxjs/toolkit';
import { getDatabaseFailure } from '../../db/databaseFailure';
import type { SqlDriver } from '../../platform/sql/SqlDriver';
import {
  DONE_PAGE_SIZE,
  readAppData,
  readChangedData,
  type DataChange,
} from '../../services/appData';
import { dataChanged, dataLoaded } from '../dataActions';
import { databaseFailed } from '../slices/appSlice';
import type { AppThunk, RootState } from '../store';

export type WriteOperation<Result extends DataChange = DataChange> = (
  sql: SqlDriver,
  nowMs: number,
) => Promise<Result>;

async function readAllData(
  sql: SqlDriver,
  { tasks }: RootState,
  nowMs: number,
): Promise<UnknownAction> {
  const doneTaskLimit = tasks.isDoneExpanded ? Math.max(tasks.doneTasks.length, DONE_PAGE_SIZE) : 0;
  return dataLoaded({ ...(await readAppData(sql, doneTaskLimit)), nowMs });
}

export function loadData(): AppThunk {
  return async (dispatch, getState, { database, clock }) => {
    dispatch(await database.read(sql => readAllData(sql, getState(), clock.getNowMs())));
  };
}

/**
 * Runs `operation` in one transaction and updates the store. The rows are read back inside the
 * transaction, so a rejection always means that nothing was written.
 */
export function writeData<Result extends DataChange>(
  operation: WriteOperation<Result>,
): AppThunk<Result> {
  return async (dispatch, getState, { database, clock }) => {
    try {
      const { change, storeUpdate } = await database.write(async sql => {
        const nowMs = clock.getNowMs();
        const result = await operation(sql, nowMs);
        return {
          change: result,
          storeUpdate:
            result.isBulk && getState().app.isLoaded
              ? await readAllData(sql, getState(), nowMs)
              : dataChanged({ ...(await readChangedData(sql, result)), nowMs }),
        };
      });
      dispatch(storeUpdate);
      return change;
    } catch (error) {
      if (getDatabaseFailure(error) === 'corrupt') {
        dispatch(databaseFailed('corrupt'));
      }
      throw error;
    }
  };
}
