import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { ScheduleWithNextDate } from '../../domain/schedule';
import { dataLoaded } from '../dataActions';

const adapter = createEntityAdapter<ScheduleWithNextDate>();
const adapterSelectors = adapter.getSelectors();

export const schedulesSlice = createSlice({
  name: 'schedules',
  initialState: adapter.getInitialState(),
  reducers: {},
  extraReducers: builder =>
    builder.addCase(dataLoaded, (state, { payload }) => adapter.setAll(state, payload.schedules)),
  selectors: {
    /** Paused schedules first, then the active ones by their next date and time. */
    selectSchedules: state => adapterSelectors.selectAll(state),
    selectSchedule: (state, id: string | null): ScheduleWithNextDate | undefined =>
      id === null ? undefined : state.entities[id],
  },
});

export const { selectSchedules, selectSchedule } = schedulesSlice.selectors;
