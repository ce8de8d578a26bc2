import type { ReactNode } from 'react';
import { TabHeader } from '../../components/TabHeader';

export function TaskEditScreen(): ReactNode {
  return <TabHeader title="TaskEdit" subtitle="" />;
}
