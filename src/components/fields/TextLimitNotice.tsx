import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../domain/numberFormat';
import { getStoredLength, validateText, type TextRule } from '../../domain/textLimits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';

/** The share of the limit from which the counter shows. */
const COUNTER_THRESHOLD = 0.9;

/** Shows why `text` cannot be saved, and a counter when it is near its limit. */
export function TextLimitNotice({ text, rule }: { text: string; rule: TextRule }): ReactNode {
  const errorMessage = validateText(text, rule);
  const length = getStoredLength(text);
  const isNearLimit = length >= rule.maxLength * COUNTER_THRESHOLD;
  useAnnouncement(errorMessage);
  if (errorMessage === null && !isNearLimit) {
    return null;
  }

  const color = errorMessage === null ? 'textSecondary' : 'onErrorContainer';
  return (
    <View style={styles.notice}>
      <AppText variant="caption" color={color} style={styles.message}>
        {errorMessage}
      </AppText>
      {isNearLimit && (
        <AppText variant="caption" color={color}>
          {formatNumber(length)} / {formatNumber(rule.maxLength)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, paddingBottom: SPACING.md },
  message: { flex: 1 },
});
