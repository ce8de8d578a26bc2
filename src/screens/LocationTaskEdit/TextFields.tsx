import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { Section } from '../../components/cards/Section';
import { TextField } from '../../components/fields/TextField';
import { DETAILS_RULE, PLACE_NAME_RULE } from '../../domain/textLimits';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import type { DraftFieldProps } from './useLocationTaskDraft';

export function TextFields({
  draft,
  onChange,
  isNameLoading,
}: DraftFieldProps & { isNameLoading: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Section label="Place name">
        <Card style={styles.card}>
          <TextField
            accessibilityLabel="Place name"
            variant="row"
            placeholder={isNameLoading ? 'Finding a name…' : 'Name this place'}
            autoCapitalize="words"
            rule={PLACE_NAME_RULE}
            value={draft.placeName}
            onChangeText={placeName => onChange({ placeName })}
          />
          {isNameLoading && draft.placeName === '' && (
            <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
          )}
        </Card>
      </Section>
      <Section label="Task details">
        <Card style={styles.card}>
          <TextField
            accessibilityLabel="Task details"
            placeholder="What do you need to do here?"
            allowsLineBreaks
            rule={DETAILS_RULE}
            value={draft.details}
            onChangeText={details => onChange({ details })}
            style={styles.details}
          />
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', paddingHorizontal: SPACING.gutter, paddingVertical: 2 },
  spinner: { position: 'absolute', right: SPACING.gutter },
  details: { minHeight: 70 },
});
