import type { ReactNode } from 'react';
import { TabHeader } from '../../components/TabHeader';

export function ScheduleEditScreen(): ReactNode {
  return <TabHeader title="ScheduleEdit" subtitle="" />;
}
