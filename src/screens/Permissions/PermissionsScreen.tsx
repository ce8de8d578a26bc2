import type { ReactNode } from 'react';
import { TabHeader } from '../../components/TabHeader';

export function PermissionsScreen(): ReactNode {
  return <TabHeader title="Permissions" subtitle="" />;
}
