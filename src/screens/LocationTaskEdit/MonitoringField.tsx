import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Card } from '../../components/cards/Card';
import { SwitchRow } from '../../components/cards/CardRow';
import { CauseBanner } from '../../components/feedback/MonitoringBanner';
import { MONITORING_MESSAGES } from '../../components/feedback/monitoringMessages';
import { MAX_MONITORED_COUNT } from '../../domain/locationTask';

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
  const monitoredCount = otherMonitoredCount + (isOn ? 1 : 0);
  const [isRefused, setIsRefused] = useState(isRequested && isAtLimit);

  function showRefusal(): void {
    setIsRefused(true);
    AccessibilityInfo.announceForAccessibility(MONITORING_MESSAGES['limit-reached'].title);
  }

  return (
    <>
      {isRefused && <CauseBanner cause="limit-reached" />}
      <Card>
        <SwitchRow
          icon={BellRing}
          tone={isOn ? 'primary' : 'neutral'}
          title="Monitoring"
          subtitle={`${monitoredCount} of ${MAX_MONITORED_COUNT} places monitored`}
          isOn={isOn}
          onChange={isAtLimit ? showRefusal : onChange}
        />
      </Card>
    </>
  );
}
