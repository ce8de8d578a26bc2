import { showErrorToast } from '../../components/feedback/ErrorToast';
import { useAppDispatch } from '../../hooks/useAppStore';
import { loadDonePage } from '../../redux/thunks/taskThunks';
import { logError } from '../../utils/errors';

/** Returns a function that loads the next page of done tasks, and shows a toast if that fails. */
export function useDonePageLoader(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return async () => {
    try {
      await dispatch(loadDonePage());
    } catch (error) {
      logError('loadDonePage', error);
      showErrorToast({ title: 'Done tasks didn’t load', message: 'Nothing was lost. Try again.' });
    }
  };
}
