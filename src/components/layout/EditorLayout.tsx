import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, Platform, View, type ScrollView } from 'react-native';
import { WRITE_ERROR } from '../../hooks/useCommit';
import { useEditorExit, type EditorOperation } from '../../hooks/useEditorExit';
import { CHROME_MAX_FONT_SCALE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { Banner } from '../feedback/Banner';
import { useStyles } from './EditorLayout.styles';
import { ScrollContent } from './ScrollContent';
import { TitleBar } from './TitleBar';

export interface EditorDeletion {
  label: string;
  /** Omit it for a deletion that can be undone. */
  confirmation?: { title: string; message: string };
  onDelete: EditorOperation;
}

interface EditorLayoutProps {
  title: string;
  isDirty: boolean;
  canSave: boolean;
  onSave: EditorOperation;
  deletion?: EditorDeletion;
  footnote?: string;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame of a modal editor. Save is at the top, where the keyboard cannot cover it. */
export function EditorLayout({
  title,
  isDirty,
  canSave,
  onSave,
  deletion,
  footnote,
  scrollRef,
  children,
}: EditorLayoutProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const exit = useEditorExit(isDirty);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    // An edge-to-edge Android window does not shrink for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={[styles.screen, exit.busyOperation !== null && styles.busy]}
    >
      <TitleBar
        isModal
        title={title}
        leading={
          <Button
            variant="text"
            label="Cancel"
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            onPress={navigation.goBack}
            style={styles.cancel}
          />
        }
        trailing={
          <Button
            label="Save"
            isDisabled={!canSave}
            isBusy={exit.busyOperation === 'save'}
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            onPress={() => exit.submitOperation('save', onSave)}
          />
        }
      />
      {exit.hasFailed && (
        <View style={styles.error}>
          <Banner tone="error" {...WRITE_ERROR} onDismiss={exit.clearFailure} />
        </View>
      )}
      <ScrollContent ref={scrollRef}>
        {children}
        {deletion && (
          <Button
            variant="destructiveText"
            size="large"
            icon={Trash}
            label={deletion.label}
            isBusy={exit.busyOperation === 'delete'}
            onPress={() =>
              deletion.confirmation
                ? setIsConfirmingDeletion(true)
                : exit.submitOperation('delete', deletion.onDelete)
            }
            style={styles.deleteButton}
          />
        )}
        {footnote !== undefined && (
          <AppText variant="secondary" color="textSecondary" style={styles.footnote}>
            {footnote}
          </AppText>
        )}
      </ScrollContent>

      {isConfirmingDeletion && deletion?.confirmation && (
        <ConfirmDialog
          {...deletion.confirmation}
          confirmLabel="Delete"
          cancelLabel="Keep it"
          onConfirm={() => {
            setIsConfirmingDeletion(false);
            exit.submitOperation('delete', deletion.onDelete);
          }}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
      {exit.isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard changes?"
          message="What you changed here hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={exit.confirmDiscard}
          onCancel={exit.cancelDiscard}
        />
      )}
    </KeyboardAvoidingView>
  );
}
