import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode, type RefObject } from 'react';
import { Pressable, View, type TextInput } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { IconButton } from '../../../components/controls/IconButton';
import { AppTextInput } from '../../../components/fields/AppTextInput';
import { TextLimitNotice } from '../../../components/fields/TextLimitNotice';
import { Icon } from '../../../components/Icon';
import type { PastedListResult } from '../../../domain/pastedList';
import { TITLE_RULE, validateText } from '../../../domain/textLimits';
import { SPACING } from '../../../theme/tokens';
import { PastedListDialog } from './PastedListDialog';
import { useStyles } from './QuickAdd.styles';
import { QuickAddChip } from './QuickAddChip';
import { useAddEntry } from './useAddEntry';
import { useQuickAddDraft } from './useQuickAddDraft';

interface QuickAddProps {
  inputRef: RefObject<TextInput | null>;
  /** Called as tasks are added to the top of the list. */
  onAdd(): void;
}

export function QuickAdd({ inputRef, onAdd }: QuickAddProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [pastedList, setPastedList] = useState<PastedListResult | null>(null);
  const { addEntry, reminderAccessDialog } = useAddEntry();
  const { text, entry, changeText, keepPlainText, submitDraft } = useQuickAddDraft({
    onSubmit(submittedEntry) {
      onAdd();
      return addEntry(submittedEntry);
    },
    onPasteList: setPastedList,
  });
  const hasText = text.trim() !== '';

  return (
    <Card isFloating style={styles.card}>
      {isFocused && <View style={styles.focusRing} />}
      <View style={styles.field}>
        {!isFocused && !hasText && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            hitSlop={SPACING.gutter}
            onPress={() => inputRef.current?.focus()}
          >
            <Icon icon={Plus} color="primary" size={24} />
          </Pressable>
        )}
        {/* Multiline, so that a paste keeps its line breaks. Enter submits and keeps the focus. */}
        <AppTextInput
          ref={inputRef}
          multiline
          submitBehavior="submit"
          returnKeyType="done"
          accessibilityLabel="Add a task"
          placeholder="Add a task"
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitDraft}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {hasText && (
          <IconButton
            variant="filled"
            icon={ArrowUp}
            accessibilityLabel="Add"
            diameter={38}
            isDisabled={validateText(entry.title, TITLE_RULE) !== null}
            onPress={submitDraft}
          />
        )}
      </View>
      <QuickAddChip entry={entry} onDismiss={keepPlainText} />
      {hasText && <TextLimitNotice text={entry.title} rule={TITLE_RULE} />}
      {pastedList && (
        <PastedListDialog list={pastedList} onAdd={onAdd} onClose={() => setPastedList(null)} />
      )}
      {reminderAccessDialog}
    </Card>
  );
}
