import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { AppDependencies } from '../platform/AppDependencies';
import { createServiceContext, type ServiceContext } from '../services/ServiceContext';
import { appSlice } from './slices/appSlice';
import { deviceSlice } from './slices/deviceSlice';
import { locationTasksSlice } from './slices/locationTasksSlice';
import { schedulesSlice } from './slices/schedulesSlice';
import { settingsSlice } from './slices/settingsSlice';
import { tasksSlice } from './slices/tasksSlice';
import { undoSlice } from './slices/undoSlice';

const rootReducer = combineSlices(
  appSlice,
  deviceSlice,
  locationTasksSlice,
  schedulesSlice,
  settingsSlice,
  tasksSlice,
  undoSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ServiceContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ServiceContext,
  UnknownAction
>;

export function createAppStore(dependencies: AppDependencies): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: createServiceContext(dependencies) },
        // These development checks walk the whole state on each action: 50 ms at 10,000 tasks.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
