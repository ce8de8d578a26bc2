import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { compareDoneTasks, compareOpenTasks, type Task } from '../../domain/task';
import { dataChanged, dataLoaded } from '../dataActions';

interface TasksState {
  openTasks: Task[];
  /** The pages loaded so far. Empty while the Done group is collapsed. */
  doneTasks: Task[];
  doneCount: number;
  isDoneExpanded: boolean;
}

const initialState: TasksState = {
  openTasks: [],
  doneTasks: [],
  doneCount: 0,
  isDoneExpanded: false,
};

/** The other tasks keep their identity, so their rows do not render again. */
function replaceTasks(tasks: Task[], removedIds: string[], addedTasks: Task[]): Task[] {
  const removedIdSet = new Set(removedIds);
  return [...addedTasks, ...tasks.filter(task => !removedIdSet.has(task.id))];
}

/** The next page starts at `doneTasks.length`, so a task beyond the loaded ones must stay out. */
function isInLoadedPages(
  { doneTasks, doneCount, isDoneExpanded }: TasksState,
  task: Task,
): boolean {
  const boundaryTask = doneTasks.length < doneCount ? doneTasks.at(-1) : undefined;
  return isDoneExpanded && (!boundaryTask || compareDoneTasks(boundaryTask, task) >= 0);
}

// The reducers read through `current`, because iterating a draft creates a proxy per task.
export const tasksSlice = createSlice({
  name: 'tasks',
  initialState,
  reducers: {
    donePageLoaded(state, { payload: page }: PayloadAction<Task[]>) {
      const pageIds = page.map(task => task.id);
      state.doneTasks = replaceTasks(current(state).doneTasks, pageIds, page).sort(
        compareDoneTasks,
      );
      state.isDoneExpanded = true;
    },
    doneCollapsed(state) {
      state.doneTasks = [];
      state.isDoneExpanded = false;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(dataLoaded, (state, { payload }) => {
        state.openTasks = payload.openTasks;
        state.doneTasks = state.isDoneExpanded ? payload.doneTasks : [];
        state.doneCount = payload.doneCount;
      })
      .addCase(dataChanged, (state, { payload: { taskIds, tasks, doneCount } }) => {
        if (taskIds.length === 0) {
          return;
        }
        const previous = current(state);
        const { openTasks, doneTasks } = previous;
        const changedOpenTasks = tasks.filter(task => !task.done);
        const changedDoneTasks = tasks.filter(task => task.done && isInLoadedPages(previous, task));
        state.openTasks = replaceTasks(openTasks, taskIds, changedOpenTasks).sort(compareOpenTasks);
        state.doneTasks = replaceTasks(doneTasks, taskIds, changedDoneTasks).sort(compareDoneTasks);
        state.doneCount = doneCount;
      }),
  selectors: {
    selectOpenTasks: state => state.openTasks,
    selectDoneTasks: state => state.doneTasks,
    selectDoneCount: state => state.doneCount,
    selectIsDoneExpanded: state => state.isDoneExpanded,
  },
});

export const { donePageLoaded, doneCollapsed } = tasksSlice.actions;
export const { selectOpenTasks, selectDoneTasks, selectDoneCount, selectIsDoneExpanded } =
  tasksSlice.selectors;
