import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { CardRow } from '../../components/cards/CardRow';
import { SPACING } from '../../theme/tokens';

export function EmptyMapHint(): ReactNode {
  return (
    <Card isFloating style={styles.card}>
      <CardRow
        icon={MapPinPlus}
        tone="primary"
        title="Long-press the map to add a place reminder."
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
});
