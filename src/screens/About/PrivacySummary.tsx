import Gauge from 'lucide-react-native/icons/gauge';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/cards/Card';
import { CardRow } from '../../components/cards/CardRow';
import { Section } from '../../components/cards/Section';
import { useDependencies } from '../../hooks/useDependencies';

const MAP_PROVIDERS = { android: 'Google', ios: 'Apple' };

export function PrivacySummary(): ReactNode {
  const mapProvider = MAP_PROVIDERS[useDependencies().deviceInfo.platform];
  return (
    <Section label="Privacy">
      <RowGroup>
        <CardRow
          icon={Smartphone}
          tone="primary"
          title="No account, no adverts"
          subtitle="Your tasks and places are stored on this phone. They leave it only in a backup."
        />
        <CardRow
          icon={Navigation}
          tone="primary"
          title="Your location"
          subtitle="Your phone’s own location service watches your places. Waylist never sends your position anywhere."
        />
        <CardRow
          icon={MapIcon}
          tone="primary"
          title="The map"
          subtitle={`Its tiles come from ${mapProvider}, which can see the area you look at. Place search runs on this phone.`}
        />
        <CardRow
          icon={Gauge}
          tone="primary"
          title="Performance data"
          subtitle="Unless you turn it off in Settings, Waylist may send timings, its version and your phone’s model, encrypted. Never task text or coordinates."
        />
      </RowGroup>
    </Section>
  );
}
