import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DatabaseFailure } from '../../db/databaseFailure';
import type { Destination } from '../../domain/destination';
import { getLocalDate } from '../../domain/localTime';
import { dataChanged, dataLoaded } from '../dataActions';

interface AppState {
  /** False until a screen is mounted, so a headless run loads no list. */
  isLoaded: boolean;
  databaseFailure: DatabaseFailure | null;
  /** The time of the latest read or timer event. Screens derive their labels from it. */
  nowMs: number;
  today: string;
  /** Increases with each read, so that a screen with a query of its own can run it again. */
  dataRevision: number;
  /** Where a notification or link leads. It waits here until navigation is ready. */
  pendingDestination: Destination | null;
}

const initialState: AppState = {
  isLoaded: false,
  databaseFailure: null,
  nowMs: 0,
  today: getLocalDate(0),
  dataRevision: 0,
  pendingDestination: null,
};

function setTime(state: AppState, nowMs: number): void {
  state.nowMs = nowMs;
  state.today = getLocalDate(nowMs);
}

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    databaseFailed(state, action: PayloadAction<DatabaseFailure>) {
      state.databaseFailure = action.payload;
    },
    clockRead(state, action: PayloadAction<number>) {
      setTime(state, action.payload);
    },
    destinationRequested(state, action: PayloadAction<Destination>) {
      state.pendingDestination = action.payload;
    },
    destinationOpened(state) {
      state.pendingDestination = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(dataLoaded, (state, action) => {
        state.isLoaded = true;
        state.databaseFailure = null;
        state.dataRevision++;
        setTime(state, action.payload.nowMs);
      })
      .addCase(dataChanged, (state, action) => {
        state.dataRevision++;
        setTime(state, action.payload.nowMs);
      }),
  selectors: {
    selectIsLoaded: state => state.isLoaded,
    selectDatabaseFailure: state => state.databaseFailure,
    selectNowMs: state => state.nowMs,
    selectToday: state => state.today,
    selectDataRevision: state => state.dataRevision,
    selectPendingDestination: state => state.pendingDestination,
  },
});

export const { databaseFailed, clockRead, destinationRequested, destinationOpened } =
  appSlice.actions;
export const {
  selectIsLoaded,
  selectDatabaseFailure,
  selectNowMs,
  selectToday,
  selectDataRevision,
  selectPendingDestination,
} = appSlice.selectors;
