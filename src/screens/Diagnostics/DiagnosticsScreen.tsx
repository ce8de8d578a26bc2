import type { ReactNode } from 'react';
import { TabHeader } from '../../components/TabHeader';

export function DiagnosticsScreen(): ReactNode {
  return <TabHeader title="Diagnostics" subtitle="" />;
}
