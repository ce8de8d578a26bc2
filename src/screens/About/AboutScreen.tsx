import type { ReactNode } from 'react';
import { TabHeader } from '../../components/TabHeader';

export function AboutScreen(): ReactNode {
  return <TabHeader title="About" subtitle="" />;
}
