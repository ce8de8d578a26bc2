import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isDeepEqual from 'fast-deep-equal';
import type { AlertConditions } from '../../domain/alertConditions';
import type { PositionFix } from '../../domain/geo';
import type { RegionalFormat } from '../../platform/deviceInfo/DeviceInfo';

interface DeviceState {
  /** Null until they are first read. */
  conditions: AlertConditions | null;
  position: PositionFix | null;
  isOnline: boolean;
  regionalFormat: RegionalFormat;
}

const initialState: DeviceState = {
  conditions: null,
  position: null,
  isOnline: true,
  regionalFormat: { uses24HourClock: true, firstWeekday: 1 },
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    conditionsRead(state, action: PayloadAction<AlertConditions>) {
      // They are read after every commit, and rarely differ.
      if (!isDeepEqual(state.conditions, action.payload)) {
        state.conditions = action.payload;
      }
    },
    positionRead(state, action: PayloadAction<PositionFix>) {
      state.position = action.payload;
    },
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    regionalFormatRead(state, action: PayloadAction<RegionalFormat>) {
      state.regionalFormat = action.payload;
    },
  },
  selectors: {
    selectConditions: state => state.conditions,
    selectIsOnline: state => state.isOnline,
    selectUses24HourClock: state => state.regionalFormat.uses24HourClock,
    selectFirstWeekday: state => state.regionalFormat.firstWeekday,
  },
});

export const { conditionsRead, positionRead, connectivityChanged, regionalFormatRead } =
  deviceSlice.actions;
export const { selectConditions, selectIsOnline, selectUses24HourClock, selectFirstWeekday } =
  deviceSlice.selectors;
