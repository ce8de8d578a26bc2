import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/CardRow';
import { CauseBanner } from '../../components/MonitoringBanner';
import { MAX_MONITORED_COUNT } from '../../domain/locationTask';
import { formatMonitoredCount } from '../../domain/locationTaskFormat';

interface MonitoringFieldProps {
  isRequested: boolean;
  /** The number of monitored location tasks, without the one being edited. */
  otherMonitoredCount: number;
  onChange(isOn: boolean): void;
}

/** At the limit the switch stays off, and a warning says why. */
export function MonitoringField({
  isRequested,
  otherMonitoredCount,
  onChange,
}: MonitoringFieldProps): ReactNode {
  const isAtLimit = otherMonitoredCount >= MAX_MONITORED_COUNT;
  const isOn = isRequested && !isAtLimit;
  const [isRefused, setIsRefused] = useState(isRequested && isAtLimit);

  return (
    <>
      {isRefused && <CauseBanner cause="limit-reached" />}
      <Card>
        <SwitchRow
          icon={BellRing}
          tone={isOn ? 'primary' : 'neutral'}
          title="Monitoring"
          subtitle={formatMonitoredCount(otherMonitoredCount + Number(isOn))}
          isOn={isOn}
          onChange={isAtLimit ? () => setIsRefused(true) : onChange}
        />
      </Card>
    </>
  );
}
