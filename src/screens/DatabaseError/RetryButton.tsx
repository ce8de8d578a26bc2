import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../components/controls/Button';
import { showErrorToast } from '../../components/feedback/ErrorToast';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { selectDatabaseFailure } from '../../redux/slices/appSlice';
import type { AppThunk } from '../../redux/store';
import { openApp } from '../../redux/thunks/lifecycleThunks';

function retryOpenApp(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(openApp());
    if (selectDatabaseFailure(getState())) {
      showErrorToast({ title: 'It still won’t open', message: 'Nothing was changed.' });
    }
  };
}

export function RetryButton(props: Pick<ButtonProps, 'variant' | 'style'>): ReactNode {
  const dispatch = useAppDispatch();
  const { runAction, runningAction } = useExclusiveAction<'retryOpenApp'>();
  return (
    <Button
      size="large"
      label="Retry"
      isBusy={runningAction !== null}
      onPress={() => runAction('retryOpenApp', () => dispatch(retryOpenApp()))}
      {...props}
    />
  );
}
