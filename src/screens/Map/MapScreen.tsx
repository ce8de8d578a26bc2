import type { ReactNode } from 'react';
import { TabHeader } from '../../components/TabHeader';

export function MapScreen(): ReactNode {
  return <TabHeader title="Map" subtitle="" />;
}
