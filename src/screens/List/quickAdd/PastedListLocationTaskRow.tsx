import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Separator } from '../../../components/cards/Card';
import { LinkRow } from '../../../components/cards/CardRow';
import { selectLocationTaskRowContent } from '../../../components/fields/locationTaskSelection';
import { useAppSelector } from '../../../hooks/useAppStore';
import { SPACING } from '../../../theme/tokens';

const NEW_TASK = { done: false, locationTaskId: null };

interface PastedListLocationTaskRowProps {
  locationTaskId: string | null;
  onPress(): void;
}

export function PastedListLocationTaskRow({
  locationTaskId,
  onPress,
}: PastedListLocationTaskRowProps): ReactNode {
  const content = useAppSelector(
    state => selectLocationTaskRowContent(state, NEW_TASK, locationTaskId),
    shallowEqual,
  );
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <LinkRow icon={MapPin} {...content} onPress={onPress} />
      </View>
      <Separator />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.sm },
  // Cancels the row's padding, because the dialog has its own.
  row: { marginHorizontal: -SPACING.gutter },
});
