import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/cards/Card';
import { AppPressable } from '../../components/controls/AppPressable';
import { IconButton } from '../../components/controls/IconButton';
import { AppModal } from '../../components/dialogs/AppModal';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { Icon } from '../../components/Icon';
import { formatCount } from '../../domain/numberFormat';
import { useCommit } from '../../hooks/useCommit';
import { useDependencies } from '../../hooks/useDependencies';
import { clearDoneTasks } from '../../redux/thunks/taskThunks';
import { useStyles } from './ListMenu.styles';

type MenuStep = 'closed' | 'menu' | 'awaitingDismissal' | 'confirmation';

export function ListMenu({ doneCount }: { doneCount: number }): ReactNode {
  const styles = useStyles();
  const commit = useCommit();
  const { platform } = useDependencies().deviceInfo;
  const { top } = useSafeAreaInsets();
  const [step, setStep] = useState<MenuStep>('closed');
  const canClear = doneCount > 0;

  function closeMenu(): void {
    setStep('closed');
  }

  function confirmClearing(): void {
    closeMenu();
    commit(clearDoneTasks());
  }

  return (
    <>
      <IconButton
        variant="header"
        icon={Ellipsis}
        accessibilityLabel="Menu"
        onPress={() => setStep('menu')}
      />
      <AppModal
        aria-label="Menu"
        visible={step === 'menu'}
        onRequestClose={closeMenu}
        // iOS cannot present the confirmation until this modal has gone. Android has no such event.
        onDismiss={() => step === 'awaitingDismissal' && setStep('confirmation')}
      >
        <Pressable role="button" aria-label="Close menu" onPress={closeMenu} style={styles.scrim} />
        <Card isFloating onAccessibilityEscape={closeMenu} style={[styles.menu, { top }]}>
          <AppPressable
            accessibilityLabel="Clear done tasks"
            disabled={!canClear}
            onPress={() => setStep(platform === 'ios' ? 'awaitingDismissal' : 'confirmation')}
            style={styles.item}
          >
            <Icon icon={Trash2} color={canClear ? 'onErrorContainer' : 'outline'} />
            <View style={styles.text}>
              <AppText variant="row" color={canClear ? 'text' : 'textSecondary'}>
                Clear done tasks
              </AppText>
              <AppText variant="secondary" color="textSecondary">
                {canClear ? formatCount(doneCount, 'task') : 'Nothing to clear'}
              </AppText>
            </View>
          </AppPressable>
        </Card>
      </AppModal>
      {step === 'confirmation' && (
        <ConfirmDialog
          title={`Clear ${formatCount(doneCount, 'done task')}?`}
          message="This can’t be undone. Your open tasks, places and schedules stay."
          confirmLabel="Clear"
          onConfirm={confirmClearing}
          onCancel={closeMenu}
        />
      )}
    </>
  );
}
