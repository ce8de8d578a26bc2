import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { UNDO_WINDOW_MS, type UndoableChange } from '../../domain/undo';

export interface UndoOffer {
  change: UndoableChange;
  /** Checked against the clock, because timers pause while the app is in the background. */
  expiresAt: number;
}

const initialState: { offer: UndoOffer | null } = { offer: null };

export const undoSlice = createSlice({
  name: 'undo',
  initialState,
  reducers: {
    /** Replaces the current offer, except that consecutive deletions share one. */
    undoOffered(state, action: PayloadAction<{ change: UndoableChange; nowMs: number }>) {
      const { change, nowMs } = action.payload;
      const previous = state.offer && state.offer.expiresAt > nowMs ? state.offer.change : null;
      state.offer = {
        change:
          change.type === 'deletedTasks' && previous?.type === 'deletedTasks'
            ? { type: 'deletedTasks', tasks: [...previous.tasks, ...change.tasks] }
            : change,
        expiresAt: nowMs + UNDO_WINDOW_MS,
      };
    },
    undoClosed(state) {
      state.offer = null;
    },
  },
  selectors: {
    selectUndoOffer: state => state.offer,
  },
});

export const { undoOffered, undoClosed } = undoSlice.actions;
export const { selectUndoOffer } = undoSlice.selectors;
