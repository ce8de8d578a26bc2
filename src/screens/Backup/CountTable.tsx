import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { ItemCounts } from '../../domain/backup/backup';
import { formatNumber } from '../../domain/numberFormat';
import { useStyles } from './CountTable.styles';

const ROW_LABELS: [keyof ItemCounts, string][] = [
  ['taskCount', 'Tasks'],
  ['locationTaskCount', 'Places'],
  ['scheduleCount', 'Recurring tasks'],
];

interface CountTableProps {
  backupCounts: ItemCounts;
  addedCounts: ItemCounts;
}

export function CountTable({ backupCounts, addedCounts }: CountTableProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      {ROW_LABELS.map(([key, label]) => (
        <View key={key} accessible style={styles.row}>
          <View style={styles.label}>
            <AppText variant="row">{label}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {formatNumber(backupCounts[key])} in the backup
            </AppText>
          </View>
          <AppText variant="control" color={addedCounts[key] > 0 ? 'primary' : 'textSecondary'}>
            {formatNumber(addedCounts[key])} to add
          </AppText>
        </View>
      ))}
    </View>
  );
}
