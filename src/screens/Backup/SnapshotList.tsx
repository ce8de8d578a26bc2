import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { RowGroup } from '../../components/cards/Card';
import { CardRow, LinkRow } from '../../components/cards/CardRow';
import { formatItemCounts } from '../../domain/backup/backupLabels';
import type { Snapshot } from '../../domain/backup/snapshot';
import { useTheme } from '../../theme/ThemeProvider';

interface SnapshotListProps {
  snapshots: Snapshot[];
  openingFileName: string | null;
  formatTime(createdAt: number): string;
  onOpen(fileName: string): void;
}

export function SnapshotList({
  snapshots,
  openingFileName,
  formatTime,
  onOpen,
}: SnapshotListProps): ReactNode {
  const { colors } = useTheme();

  function renderRow({ fileName, createdAt, ...counts }: Snapshot): ReactNode {
    const content = {
      icon: History,
      title: formatTime(createdAt),
      subtitle: formatItemCounts(counts),
    };
    return fileName === openingFileName ? (
      <CardRow key={fileName} {...content}>
        <ActivityIndicator aria-label="Opening" color={colors.primary} />
      </CardRow>
    ) : (
      <LinkRow key={fileName} {...content} onPress={() => onOpen(fileName)} />
    );
  }

  return (
    <RowGroup>
      {snapshots.map(renderRow)}
      {snapshots.length === 0 && (
        <CardRow
          icon={History}
          title="No snapshots yet"
          subtitle="They start when you add a task"
        />
      )}
    </RowGroup>
  );
}
