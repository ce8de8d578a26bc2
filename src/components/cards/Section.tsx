import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';

const TEXT_INSET = 6;

export function SectionLabel({ label }: { label: string }): ReactNode {
  return (
    <AppText role="heading" variant="sectionLabel" color="primary" style={styles.label}>
      {label}
    </AppText>
  );
}

interface SectionProps {
  label: string;
  /** Shown below `children`. */
  footnote?: string;
  children: ReactNode;
}

export function Section({ label, footnote, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <SectionLabel label={label} />
      {children}
      {footnote !== undefined && (
        <AppText variant="secondary" color="textSecondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  label: { marginTop: SPACING.xs, marginHorizontal: TEXT_INSET },
  footnote: { marginHorizontal: TEXT_INSET },
});
