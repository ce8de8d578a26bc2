import { useEffect, useState } from 'react';
import type { Task } from '../../../domain/task';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectDataRevision } from '../../../redux/slices/appSlice';
import { searchTasks } from '../../../redux/thunks/taskThunks';
import { logError } from '../../../utils/errors';

interface TaskSearch {
  status: 'loading' | 'loaded' | 'failed';
  openTasks: Task[];
  doneTasks: Task[];
}

function createSearch(status: TaskSearch['status'], tasks: Task[] = []): TaskSearch {
  return {
    status,
    openTasks: tasks.filter(task => !task.done),
    doneTasks: tasks.filter(task => task.done),
  };
}

/** Searches again when `query` or the data changes, and keeps the previous results meanwhile. */
export function useTaskSearch(query: string): TaskSearch {
  const dispatch = useAppDispatch();
  const dataRevision = useAppSelector(selectDataRevision);
  const [search, setSearch] = useState(() => createSearch('loading'));

  useEffect(() => {
    let isCurrent = true;
    dispatch(searchTasks(query))
      .then(tasks => createSearch('loaded', tasks))
      .catch(error => {
        logError('searchTasks', error);
        return createSearch('failed');
      })
      .then(result => isCurrent && setSearch(result));
    return () => {
      isCurrent = false;
    };
  }, [dataRevision, dispatch, query]);

  return search;
}
