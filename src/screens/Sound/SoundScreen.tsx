import type { ReactNode } from 'react';
import { TabHeader } from '../../components/TabHeader';

export function SoundScreen(): ReactNode {
  return <TabHeader title="Sound" subtitle="" />;
}
