import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationTask } from '../../domain/locationTask';
import type { GeofenceRegistration, MonitoringRefusal } from '../../domain/monitoringStatus';
import { dataChanged, dataLoaded } from '../dataActions';

export interface RefusedMonitoring {
  locationTaskId: string;
  refusal: MonitoringRefusal;
  hadOpenTask: boolean;
}

interface MonitoringState {
  registrations: GeofenceRegistration[];
  /** The latest refused attempt to turn monitoring on, which a banner explains. */
  refused: RefusedMonitoring | null;
}

const adapter = createEntityAdapter<LocationTask>();
const adapterSelectors = adapter.getSelectors();

export const locationTasksSlice = createSlice({
  name: 'locationTasks',
  initialState: adapter.getInitialState<MonitoringState>({ registrations: [], refused: null }),
  reducers: {
    registrationsRead(state, action: PayloadAction<GeofenceRegistration[]>) {
      state.registrations = action.payload;
    },
    monitoringRefused(state, action: PayloadAction<RefusedMonitoring>) {
      state.refused = action.payload;
    },
    refusalCleared(state) {
      state.refused = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(dataLoaded, (state, { payload }) => {
        adapter.setAll(state, payload.locationTasks);
        state.registrations = payload.registrations;
        if (state.refused && !state.entities[state.refused.locationTaskId]) {
          state.refused = null;
        }
      })
      .addCase(dataChanged, (state, { payload }) => {
        adapter.setMany(state, payload.locationTasks);
        if (payload.locationTasks.some(({ id }) => id === state.refused?.locationTaskId)) {
          state.refused = null;
        }
      }),
  selectors: {
    selectLocationTasks: state => adapterSelectors.selectAll(state),
    selectLocationTask: (state, id: string | null): LocationTask | undefined =>
      id === null ? undefined : state.entities[id],
    selectRegistrations: state => state.registrations,
    selectRefusedMonitoring: state => state.refused,
  },
});

export const { registrationsRead, monitoringRefused, refusalCleared } = locationTasksSlice.actions;
export const {
  selectLocationTasks,
  selectLocationTask,
  selectRegistrations,
  selectRefusedMonitoring,
} = locationTasksSlice.selectors;
