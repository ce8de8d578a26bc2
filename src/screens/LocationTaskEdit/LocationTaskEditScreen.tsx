import type { ReactNode } from 'react';
import { TabHeader } from '../../components/TabHeader';

export function LocationTaskEditScreen(): ReactNode {
  return <TabHeader title="LocationTaskEdit" subtitle="" />;
}
