import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {illustration}
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: SPACING.gutter },
  title: { marginTop: SPACING.lg, textAlign: 'center' },
  message: {
    alignSelf: 'center',
    maxWidth: 330,
    marginTop: SPACING.sm,
    fontSize: 15,
    textAlign: 'center',
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.lg,
  },
});
