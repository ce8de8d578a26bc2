import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { CardRow } from '../../components/cards/CardRow';
import { Section } from '../../components/cards/Section';
import { Button } from '../../components/controls/Button';
import { BackupFailureDialog } from '../../components/dialogs/BackupFailureDialog';
import { Banner } from '../../components/feedback/Banner';
import { MonitoringBanner } from '../../components/feedback/MonitoringBanner';
import { PageLayout } from '../../components/layout/PageLayout';
import { formatBackupTime } from '../../domain/backup/backupLabels';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../redux/slices/appSlice';
import { selectUses24HourClock } from '../../redux/slices/deviceSlice';
import { SPACING } from '../../theme/tokens';
import { FAILURE_TEXTS, FOOTNOTES, SAVED_TEXT } from './backupMessages';
import { RestoreDialog } from './RestoreDialog';
import { SnapshotList } from './SnapshotList';
import { useBackupActions } from './useBackupActions';
import { useBackupHistory } from './useBackupHistory';

export function BackupScreen(): ReactNode {
  const today = useAppSelector(selectToday);
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const { isSaved, runningAction, failure, preview, ...actions } = useBackupActions();
  const { history, hasFailed } = useBackupHistory(isSaved);
  const [hasRestored, setHasRestored] = useState(false);

  const formatTime = (createdAt: number): string =>
    formatBackupTime(createdAt, today, uses24HourClock);
  const lastBackupAt = history?.lastBackupAt;

  return (
    <PageLayout title="Back up and restore">
      {isSaved && <Banner tone="primary" icon={CircleCheck} {...SAVED_TEXT} />}
      {hasRestored && <MonitoringBanner />}

      <Section label="Back up" footnote={FOOTNOTES.backup}>
        <Card>
          {lastBackupAt ? (
            <CardRow
              icon={ShieldCheck}
              tone="primary"
              title="Last backup"
              subtitle={formatTime(lastBackupAt)}
            />
          ) : (
            <CardRow icon={Shield} title="Last backup" subtitle={history ? 'None yet' : '…'} />
          )}
          <Button
            size="large"
            icon={Download}
            label="Back up now"
            isBusy={runningAction === 'saveFile'}
            onPress={actions.saveFile}
            style={styles.saveButton}
          />
        </Card>
      </Section>

      <Section label="Restore">
        <Card>
          <CardRow icon={FolderOpen} title="From a backup" subtitle="Adds what’s missing">
            <Button
              variant="tonal"
              label="Choose file"
              isBusy={runningAction === 'openFile'}
              onPress={actions.openFile}
            />
          </CardRow>
        </Card>
      </Section>

      <Section label="Automatic snapshots" footnote={FOOTNOTES.snapshots}>
        {history && (
          <SnapshotList
            snapshots={history.snapshots}
            openingFileName={actions.openingFileName}
            formatTime={formatTime}
            onOpen={actions.openSnapshot}
          />
        )}
        {hasFailed && (
          <Banner
            tone="error"
            title="Snapshots couldn’t be listed"
            message="Go back and open this page again."
          />
        )}
      </Section>

      {preview && (
        <RestoreDialog
          {...preview}
          timeLabel={formatTime(preview.backup.createdAt)}
          onRestored={() => setHasRestored(true)}
          onClose={actions.closePreview}
        />
      )}
      {failure && (
        <BackupFailureDialog
          {...FAILURE_TEXTS[failure.actionName]}
          error={failure.error}
          onDismiss={actions.clearFailure}
        />
      )}
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  saveButton: { margin: SPACING.gutter, marginTop: SPACING.xs },
});
