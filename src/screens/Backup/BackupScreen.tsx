import type { ReactNode } from 'react';
import { TabHeader } from '../../components/TabHeader';

export function BackupScreen(): ReactNode {
  return <TabHeader title="Backup" subtitle="" />;
}
