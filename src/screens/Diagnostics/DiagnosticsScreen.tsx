import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { RowGroup } from '../../components/cards/Card';
import { Banner } from '../../components/feedback/Banner';
import { PageLayout } from '../../components/layout/PageLayout';
import { useAppDispatch } from '../../hooks/useAppStore';
import { syncChanges } from '../../redux/thunks/syncThunks';
import { useTheme } from '../../theme/ThemeProvider';
import { CheckRow } from './CheckRow';
import { RecentActivity } from './RecentActivity';
import { TestAlertButton } from './TestAlertButton';
import { useDiagnosis } from './useDiagnosis';
import { STATUS_APPEARANCES } from './statusAppearance';

export function DiagnosticsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const diagnosis = useDiagnosis();

  // A condition can change with no event, as when Low Power Mode starts by itself.
  useEffect(() => {
    dispatch(syncChanges());
  }, [dispatch]);

  return (
    <PageLayout title="Alert check">
      {diagnosis ? (
        <>
          <Banner
            {...STATUS_APPEARANCES[diagnosis.summary.status]}
            title={diagnosis.summary.title}
            message={diagnosis.summary.message}
          />
          <RowGroup>
            {diagnosis.checks.map(check => (
              <CheckRow key={check.id} check={check} />
            ))}
          </RowGroup>
        </>
      ) : (
        <ActivityIndicator aria-label="Checking" size="large" color={colors.primary} />
      )}
      <TestAlertButton />
      <RecentActivity />
    </PageLayout>
  );
}
