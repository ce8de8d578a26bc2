import type { ReactNode } from 'react';
import { TabHeader } from '../../components/TabHeader';

export function ListScreen(): ReactNode {
  return <TabHeader title="List" subtitle="" />;
}
