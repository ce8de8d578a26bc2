import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { Dialog } from '../../components/dialogs/Dialog';
import { Banner } from '../../components/feedback/Banner';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { countItems, hasItems } from '../../domain/backup/backup';
import type { RestoreSummary } from '../../domain/backup/restorePlan';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useDependencies } from '../../hooks/useDependencies';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { restoreBackup } from '../../redux/thunks/backupThunks';
import { SPACING } from '../../theme/tokens';
import { CountTable } from './CountTable';
import { describePhase, describeUnmonitored, type RestorePhase } from './restoreMessages';
import type { RestorePreview } from './useBackupActions';

interface RestoreDialogProps extends RestorePreview {
  timeLabel: string;
  onRestored(): void;
  onClose(): void;
}

/** One dialog for every phase, because iOS cannot present a modal while it dismisses another. */
export function RestoreDialog({
  backup,
  summary: previewSummary,
  timeLabel,
  onRestored,
  onClose,
}: RestoreDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const { haptics } = useDependencies();
  const { runAction, runningAction, failure } = useExclusiveAction<'restoreBackup'>();
  const [progress, setProgress] = useState(0);
  const [result, setResult] = useState<RestoreSummary | null>(null);

  function startRestore(): void {
    runAction('restoreBackup', async () => {
      setProgress(0);
      setResult(await dispatch(restoreBackup(backup, setProgress)));
      haptics.trigger('lightImpact');
      onRestored();
    });
  }

  function getPhase(): RestorePhase {
    if (result) {
      return 'done';
    }
    if (runningAction) {
      return 'running';
    }
    if (failure) {
      return 'failed';
    }
    const { addedCounts, includesSettings } = previewSummary;
    return hasItems(addedCounts) || includesSettings ? 'preview' : 'nothingToAdd';
  }

  const phase = getPhase();
  const summary = result ?? previewSummary;
  const { title, message } = describePhase(phase, summary);
  const unmonitoredText = describeUnmonitored(summary);
  const isPreview = phase === 'preview' || phase === 'nothingToAdd';

  useAnnouncement(isPreview ? null : `${title}. ${message}`);

  const renderChoice = (label: string): ReactNode => (
    <>
      <Button variant="text" label="Cancel" onPress={onClose} />
      <Button label={label} onPress={startRestore} />
    </>
  );
  const actionsByPhase: Record<RestorePhase, ReactNode> = {
    preview: renderChoice('Restore'),
    nothingToAdd: <Button label="OK" onPress={onClose} />,
    running: null,
    failed: renderChoice('Try again'),
    done: <Button label="Done" onPress={onClose} />,
  };

  return (
    <Dialog
      title={title}
      actions={actionsByPhase[phase]}
      onDismiss={() => phase !== 'running' && onClose()}
    >
      <View style={styles.content}>
        {isPreview && <AppText variant="row">{timeLabel}</AppText>}
        <AppText color="textSecondary">{message}</AppText>
        {isPreview && (
          <CountTable backupCounts={countItems(backup)} addedCounts={summary.addedCounts} />
        )}
        {phase === 'running' && <ProgressBar label={title} progress={progress} />}
        {(phase === 'preview' || phase === 'done') && unmonitoredText && (
          <Banner tone="warning" {...unmonitoredText} />
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
