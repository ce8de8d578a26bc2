import { createAction } from '@reduxjs/toolkit';
import type { AppData, ChangedData } from '../services/appData';

/** Everything was read from the database. */
export const dataLoaded = createAction<AppData & { nowMs: number }>('data/loaded');

/** The rows that one operation wrote were read from the database. */
export const dataChanged = createAction<ChangedData & { nowMs: number }>('data/changed');
