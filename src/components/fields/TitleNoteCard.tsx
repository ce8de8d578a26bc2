import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TaskText } from '../../domain/linkedTaskText';
import { NOTE_RULE, TITLE_RULE, type TextRule } from '../../domain/textLimits';
import { SPACING } from '../../theme/tokens';
import { Card, Separator } from '../cards/Card';
import { TextField } from './TextField';

interface TitleNoteCardProps {
  text: TaskText;
  onChange(fields: Partial<TaskText>): void;
  noteRule?: TextRule;
  /** The note starts one line high, which leaves room for a long form below. */
  isCompact?: boolean;
  autoFocus?: boolean;
}

export function TitleNoteCard({
  text,
  onChange,
  noteRule = NOTE_RULE,
  isCompact = false,
  autoFocus,
}: TitleNoteCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <TextField
        accessibilityLabel="Title"
        variant="editorTitle"
        placeholder="Title"
        autoFocus={autoFocus}
        rule={TITLE_RULE}
        value={text.title}
        onChangeText={title => onChange({ title })}
        style={isCompact && styles.compactTitle}
      />
      {!isCompact && <Separator />}
      <TextField
        accessibilityLabel="Note"
        placeholder="Add a note"
        allowsLineBreaks
        rule={noteRule}
        value={text.note}
        onChangeText={note => onChange({ note })}
        style={isCompact ? styles.compactNote : styles.note}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.gutter },
  note: { minHeight: 124 },
  compactTitle: { paddingBottom: SPACING.xs },
  compactNote: { paddingTop: 6 },
});
