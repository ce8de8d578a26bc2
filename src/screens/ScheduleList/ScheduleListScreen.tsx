import type { ReactNode } from 'react';
import { TabHeader } from '../../components/TabHeader';

export function ScheduleListScreen(): ReactNode {
  return <TabHeader title="ScheduleList" subtitle="" />;
}
