import { useEffect } from 'react';
import { parseDestination } from '../domain/destination';
import { destinationRequested, selectIsLoaded, selectNowMs } from '../redux/slices/appSlice';
import { openApp, resumeApp } from '../redux/thunks/lifecycleThunks';
import { handleRefreshTimer } from '../redux/thunks/timeThunks';
import { selectNextRefreshAt } from '../redux/timeSelectors';
import { logRejection } from '../utils/errors';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useDependencies } from './useDependencies';

/** Loads the data at mount, and again on foreground, because a widget may have changed it. */
export function useOpenApp(): void {
  const dispatch = useAppDispatch();
  const { appLifecycle } = useDependencies();

  useEffect(() => {
    dispatch(openApp());
    return appLifecycle.onForeground(() => dispatch(resumeApp()));
  }, [appLifecycle, dispatch]);
}

export function useIncomingLinks(): void {
  const dispatch = useAppDispatch();
  const { linkService } = useDependencies();

  useEffect(() => {
    function openUrl(url: string | null): void {
      const destination = url === null ? null : parseDestination(url);
      if (destination) {
        dispatch(destinationRequested(destination));
      }
    }
    logRejection('getInitialUrl', linkService.getInitialUrl().then(openUrl));
    return linkService.onUrl(url => {
      // The iOS widget can write after the app is in the foreground, and then sends a link.
      dispatch(resumeApp());
      openUrl(url);
    });
  }, [dispatch, linkService]);
}

/** Keeps one timer set for the next instant at which time changes what the screens show. */
export function useRefreshTimer(): void {
  const dispatch = useAppDispatch();
  const { clock } = useDependencies();
  const isLoaded = useAppSelector(selectIsLoaded);
  const nextRefreshAt = useAppSelector(selectNextRefreshAt);
  // A timer does not count the time that the phone sleeps, so each clock reading restarts it.
  const nowMs = useAppSelector(selectNowMs);

  useEffect(() => {
    if (isLoaded) {
      return clock.startTimer(nextRefreshAt - clock.getNowMs(), () =>
        dispatch(handleRefreshTimer()),
      );
    }
  }, [clock, dispatch, isLoaded, nextRefreshAt, nowMs]);
}
