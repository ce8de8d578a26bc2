import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';

export function SectionLabel({ label }: { label: string }): ReactNode {
  return (
    <AppText role="heading" variant="sectionLabel" color="primary" style={styles.label}>
      {label}
    </AppText>
  );
}

export function Section({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <SectionLabel label={label} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  label: { marginTop: SPACING.xs, marginHorizontal: 6 },
});
