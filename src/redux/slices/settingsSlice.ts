import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { dataChanged, dataLoaded } from '../dataActions';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {},
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(dataLoaded, dataChanged), (state, { payload }) => {
      Object.assign(state, payload.settings);
    }),
  selectors: {
    selectSettings: state => state,
  },
});

export const { selectSettings } = settingsSlice.selectors;
