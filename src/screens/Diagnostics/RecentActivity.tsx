import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { Card } from '../../components/cards/Card';
import { CardRow } from '../../components/cards/CardRow';
import { Section } from '../../components/cards/Section';
import { Banner } from '../../components/feedback/Banner';
import { DAY_MS } from '../../domain/duration';
import { MAX_LOG_AGE_MS, MAX_LOG_ENTRY_COUNT } from '../../domain/transitionLog';
import { ActivityList } from './ActivityList';
import { useTransitionLog } from './useTransitionLog';

const RETENTION_TEXT = `Waylist keeps up to ${MAX_LOG_ENTRY_COUNT} arrivals and departures for ${MAX_LOG_AGE_MS / DAY_MS} days, on this phone and without coordinates.`;

export function RecentActivity(): ReactNode {
  return (
    <Section label="Recent activity" footnote={RETENTION_TEXT}>
      <ActivityContent />
    </Section>
  );
}

function ActivityContent(): ReactNode {
  const log = useTransitionLog();
  if (log === 'loading') {
    return null;
  }
  if (log === 'failed') {
    return (
      <Banner
        tone="error"
        title="Activity couldn’t be read"
        message="Go back and open this page again."
      />
    );
  }
  if (log.length === 0) {
    return (
      <Card>
        <CardRow
          icon={Footprints}
          title="No activity yet"
          subtitle="When you reach or leave a watched place, you’ll see here whether it rang, and why."
        />
      </Card>
    );
  }
  return <ActivityList entries={log} />;
}
