import type { AlertConditions } from '../../domain/alertConditions';
import type { MonitoringRefusal, MonitoringStatus } from '../../domain/monitoringStatus';
import type { Fix } from '../../hooks/useFix';
import type { DeviceInfo } from '../../platform/deviceInfo/DeviceInfo';

export interface DiagnosticInput {
  platform: DeviceInfo['platform'];
  conditions: AlertConditions;
  /** One for each location task whose switch is on. */
  statuses: MonitoringStatus[];
  /** Why the latest attempt to turn a switch on was refused. */
  refusal: MonitoringRefusal | null;
  hasTimedReminder: boolean;
}

export type CheckId =
  | 'location'
  | 'locationServices'
  | 'notifications'
  | 'background'
  | 'exactAlarms'
  | 'geofencing'
  | 'regions';

/** What a problem does to an alert, from the worst to the mildest. */
export const IMPACTS = ['blocked', 'silent', 'late'] as const;
export type Impact = (typeof IMPACTS)[number];

export interface Problem {
  impact: Impact;
  /** One sentence, for the summary. */
  consequence: string;
  fix: Fix;
  /** The steps that `fix` cannot take for the user. */
  instruction?: string;
}

export interface DiagnosticCheck {
  id: CheckId;
  title: string;
  statusText: string;
  /**
   * - `unused`: no reminder depends on the check yet, whether or not it has a `problem`.
   * - `dependent`: it fails only because another check does.
   */
  result: 'passed' | 'failed' | 'unused' | 'dependent';
  problem?: Problem;
}
