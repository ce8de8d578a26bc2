import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/controls/Button';
import { Checkmark } from '../../../components/controls/Checkmark';
import { Dialog } from '../../../components/dialogs/Dialog';
import { useOptionDialogProps } from '../../../components/dialogs/OptionDialog';
import { Banner } from '../../../components/feedback/Banner';
import { listLocationTaskOptions } from '../../../components/fields/locationTaskSelection';
import { isPermissionRefusal } from '../../../domain/monitoringStatus';
import { formatCount, formatNumber } from '../../../domain/numberFormat';
import {
  MAX_PASTED_LINE_COUNT,
  type PastedItem,
  type PastedListResult,
} from '../../../domain/pastedList';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { WRITE_ERROR } from '../../../hooks/useCommit';
import { selectLocationTasks } from '../../../redux/slices/locationTasksSlice';
import { addTasksWithUndo } from '../../../redux/thunks/taskThunks';
import { SPACING } from '../../../theme/tokens';
import { logError } from '../../../utils/errors';
import { PastedListLocationTaskRow } from './PastedListLocationTaskRow';

const MAX_PREVIEW_COUNT = 50;

interface PastedListDialogProps {
  list: PastedListResult;
  onAdd(): void;
  onClose(): void;
}

function describeRefusal(refusal: Exclude<PastedListResult, { items: PastedItem[] }>): string {
  return refusal.error === 'too-many-lines'
    ? `It has ${formatNumber(refusal.lineCount)} lines. Paste up to ${MAX_PASTED_LINE_COUNT} at a time.`
    : `Line ${refusal.lineNumber} is too long for a task. Shorten it, then paste the list again.`;
}

function PreviewRow({ title, done }: PastedItem): ReactNode {
  return (
    <View style={styles.row}>
      <Checkmark isChecked={done} />
      <AppText
        accessibilityHint={done ? 'Done' : undefined}
        variant="row"
        color={done ? 'textSecondary' : 'text'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
    </View>
  );
}

export function PastedListDialog({ list, onAdd, onClose }: PastedListDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const locationTasks = useAppSelector(selectLocationTasks);
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');
  const [locationTaskId, setLocationTaskId] = useState<string | null>(null);
  const [isChoosingLocationTask, setIsChoosingLocationTask] = useState(false);
  const locationTaskDialogProps = useOptionDialogProps({
    title: 'Remind me at',
    options: listLocationTaskOptions(locationTasks),
    value: locationTaskId,
    onSelect: setLocationTaskId,
    onClose: () => setIsChoosingLocationTask(false),
  });

  // A failure shows in the dialog, because a toast would appear behind it.
  async function addItems(items: PastedItem[]): Promise<void> {
    setStatus('saving');
    try {
      const refused = await dispatch(addTasksWithUndo(items, locationTaskId));
      onAdd();
      onClose();
      if (refused && isPermissionRefusal(refused.refusal)) {
        navigation.navigate('Permissions');
      }
    } catch (error) {
      logError('addTasksWithUndo', error);
      setStatus('failed');
    }
  }

  if ('error' in list) {
    return (
      <Dialog
        title="That list is too long"
        onDismiss={onClose}
        actions={<Button label="OK" onPress={onClose} />}
      >
        <AppText color="textSecondary">{describeRefusal(list)}</AppText>
      </Dialog>
    );
  }

  if (isChoosingLocationTask) {
    return <Dialog {...locationTaskDialogProps} />;
  }

  const canChooseLocationTask = locationTasks.length > 0 && list.items.some(item => !item.done);
  const hiddenCount = list.items.length - MAX_PREVIEW_COUNT;
  return (
    <Dialog
      title="Add this list?"
      onDismiss={onClose}
      actions={
        <>
          <Button variant="text" label="Cancel" onPress={onClose} />
          <Button
            label={`Add ${formatCount(list.items.length, 'task')}`}
            isBusy={status === 'saving'}
            onPress={() => addItems(list.items)}
          />
        </>
      }
    >
      {status === 'failed' && <Banner tone="error" {...WRITE_ERROR} />}
      {canChooseLocationTask && (
        <PastedListLocationTaskRow
          locationTaskId={locationTaskId}
          onPress={() => setIsChoosingLocationTask(true)}
        />
      )}
      {list.items.slice(0, MAX_PREVIEW_COUNT).map((item, index) => (
        <PreviewRow key={index} {...item} />
      ))}
      {hiddenCount > 0 && <AppText color="textSecondary">and {hiddenCount} more</AppText>}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  title: { flex: 1 },
});
