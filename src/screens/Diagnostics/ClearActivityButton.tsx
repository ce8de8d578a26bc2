import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { useCommit } from '../../hooks/useCommit';
import { clearTransitionLog } from '../../redux/thunks/transitionThunks';

export function ClearActivityButton(): ReactNode {
  const commit = useCommit();
  const [isConfirming, setIsConfirming] = useState(false);

  function clearActivity(): void {
    setIsConfirming(false);
    commit(clearTransitionLog());
  }

  return (
    <>
      <Button
        variant="destructiveText"
        icon={Trash2}
        label="Clear activity"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Clear recent activity?"
          message="This can’t be undone. Your places and tasks stay as they are."
          confirmLabel="Clear"
          onConfirm={clearActivity}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
