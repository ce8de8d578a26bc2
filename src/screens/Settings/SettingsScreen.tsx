import type { ReactNode } from 'react';
import { TabHeader } from '../../components/TabHeader';

export function SettingsScreen(): ReactNode {
  return <TabHeader title="Settings" subtitle="" />;
}
