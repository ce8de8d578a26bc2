import type { ReactNode } from 'react';
import { TabHeader } from '../../components/TabHeader';
import type { DatabaseFailure } from '../../db/databaseFailure';

export function DatabaseErrorScreen({ failure }: { failure: DatabaseFailure }): ReactNode {
  return <TabHeader title="Error" subtitle={failure} />;
}
