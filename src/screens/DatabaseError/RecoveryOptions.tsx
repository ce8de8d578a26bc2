import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/cards/Card';
import { Button } from '../../components/controls/Button';
import {
  BackupFailureDialog,
  UNREADABLE_FILE_TEXT,
} from '../../components/dialogs/BackupFailureDialog';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme/tokens';
import { RecoveryConfirmation } from './RecoveryConfirmation';
import { RetryButton } from './RetryButton';
import { SnapshotCard } from './SnapshotCard';
import { useRecovery } from './useRecovery';

const PROGRESS_LABEL = 'Rebuilding your list';

const FAILURE_TEXTS = {
  openFile: UNREADABLE_FILE_TEXT,
  recoverDatabase: {
    title: 'That didn’t work',
    message:
      'Your snapshots and the damaged file are still here. Check that your phone has free space, then try again.',
  },
};

export function RecoveryOptions(): ReactNode {
  const { runningAction, failure, selectedBackup, ...recovery } = useRecovery();
  const isRecovering = runningAction === 'recoverDatabase';

  useAnnouncement(isRecovering ? PROGRESS_LABEL : null);

  if (isRecovering) {
    return (
      <Card isPadded>
        <AppText variant="row">{PROGRESS_LABEL}</AppText>
        <ProgressBar label={PROGRESS_LABEL} progress={recovery.progress} />
      </Card>
    );
  }
  return (
    <>
      <SnapshotCard snapshot={recovery.snapshot} onRestore={recovery.startRecovery} />
      <Button
        size="large"
        variant={recovery.snapshot === null ? 'filled' : 'tonal'}
        icon={FolderOpen}
        label="Choose a backup file"
        isBusy={runningAction === 'openFile'}
        onPress={recovery.selectFile}
      />
      <View style={styles.row}>
        <RetryButton variant="text" style={styles.rowButton} />
        <Button
          size="large"
          variant="text"
          label="Start empty"
          isDisabled={runningAction !== null}
          onPress={recovery.selectEmptyBackup}
          style={styles.rowButton}
        />
      </View>

      {selectedBackup && (
        <RecoveryConfirmation
          backup={selectedBackup}
          onConfirm={() => recovery.startRecovery(selectedBackup)}
          onCancel={recovery.clearSelection}
        />
      )}
      {failure && (
        <BackupFailureDialog
          {...FAILURE_TEXTS[failure.actionName]}
          error={failure.error}
          onDismiss={recovery.clearFailure}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  rowButton: { flexGrow: 1 },
});
