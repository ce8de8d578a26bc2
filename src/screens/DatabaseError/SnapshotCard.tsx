import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { CardRow } from '../../components/cards/CardRow';
import { Button } from '../../components/controls/Button';
import { countItems, type Backup } from '../../domain/backup/backup';
import { formatBackupTime, formatItemCounts } from '../../domain/backup/backupLabels';
import { getLocalDate } from '../../domain/localTime';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDependencies } from '../../hooks/useDependencies';
import { selectUses24HourClock } from '../../redux/slices/deviceSlice';
import { SPACING } from '../../theme/tokens';

const LOADING_TEXT = { title: 'Looking for a snapshot…' };
const NO_SNAPSHOT_TEXT = {
  title: 'No snapshot on this phone',
  subtitle: 'Use a backup file if you have one',
};

interface SnapshotCardProps {
  /** Undefined while it is being read. */
  snapshot: Backup | null | undefined;
  onRestore(snapshot: Backup): void;
}

export function SnapshotCard({ snapshot, onRestore }: SnapshotCardProps): ReactNode {
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  // The store has no date until the database has been read.
  const today = getLocalDate(useDependencies().clock.getNowMs());

  if (!snapshot) {
    return (
      <Card>
        <CardRow icon={History} {...(snapshot === null ? NO_SNAPSHOT_TEXT : LOADING_TEXT)} />
      </Card>
    );
  }
  return (
    <Card>
      <CardRow
        icon={History}
        tone="primary"
        title={formatBackupTime(snapshot.createdAt, today, uses24HourClock)}
        subtitle={formatItemCounts(countItems(snapshot))}
      />
      <Button
        size="large"
        label="Restore this snapshot"
        onPress={() => onRestore(snapshot)}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ button: { margin: SPACING.gutter, marginTop: SPACING.xs } });
