import { canAlert, type MonitoringStatus } from '../../domain/monitoringStatus';
import {
  checkBackground,
  checkExactAlarms,
  checkGeofencing,
  checkLocation,
  checkLocationServices,
  checkNotifications,
  type ConditionCheck,
} from './conditionChecks';
import {
  IMPACTS,
  type DiagnosticCheck,
  type DiagnosticInput,
  type Impact,
} from './DiagnosticCheck';

const IMPACT_TITLES: Record<Impact, string> = {
  blocked: 'Alerts won’t ring',
  silent: 'Alerts will be silent',
  late: 'Alerts may arrive late',
};

export interface DiagnosisSummary {
  /** `unused` means that a check has a problem, but that no reminder is set. */
  status: Impact | 'ready' | 'unused';
  title: string;
  message: string;
  /** For a row of Settings. */
  shortText: string;
}

export interface Diagnosis {
  summary: DiagnosisSummary;
  /** The failed ones come first, worst first. */
  checks: DiagnosticCheck[];
}

export function diagnoseAlerts(input: DiagnosticInput): Diagnosis {
  const { platform, conditions, refusal, hasTimedReminder } = input;
  // A refused switch is off again, but the user has asked for its location task to be monitored.
  const statuses =
    refusal && refusal !== 'limit-reached' ? [...input.statuses, refusal] : input.statuses;
  const usesLocation = statuses.length > 0;
  const hasReminder = usesLocation || hasTimedReminder;

  const checks = [
    evaluateCheck(checkLocation(input), usesLocation),
    evaluateCheck(checkNotifications(input), hasReminder),
    evaluateCheck(checkLocationServices(input), usesLocation),
    evaluateCheck(checkBackground(input), hasReminder),
  ];
  if (platform === 'android') {
    checks.push(evaluateCheck(checkExactAlarms(input), hasTimedReminder));
  }
  if (platform === 'android' || !conditions.geofencingAvailable) {
    checks.push(evaluateCheck(checkGeofencing(input), usesLocation));
  }
  checks.push(checkRegions(statuses));

  const failedChecks = IMPACTS.flatMap(impact =>
    checks.filter(({ result, problem }) => result === 'failed' && problem?.impact === impact),
  );
  const otherChecks = checks.filter(({ result }) => result !== 'failed');
  return {
    summary: summarizeFailures(failedChecks) ?? summarizeReadiness(checks, hasReminder),
    checks: [...failedChecks, ...otherChecks],
  };
}

function evaluateCheck(check: ConditionCheck, isRequired: boolean): DiagnosticCheck {
  if (!check.problem) {
    return { ...check, result: 'passed' };
  }
  return { ...check, result: isRequired ? 'failed' : 'unused' };
}

function checkRegions(statuses: MonitoringStatus[]): DiagnosticCheck {
  const check = { id: 'regions', title: 'Places' } as const;
  if (statuses.length === 0) {
    return { ...check, statusText: 'None to watch', result: 'unused' };
  }
  const activeCount = statuses.filter(canAlert).length;
  const verb = activeCount === 1 || statuses.length === 1 ? 'is' : 'are';
  const statusText = `${activeCount} of ${statuses.length} ${verb} being watched`;
  if (!statuses.includes('registration-failed') && !statuses.includes('registering')) {
    return {
      ...check,
      statusText,
      result: activeCount === statuses.length ? 'passed' : 'dependent',
    };
  }
  return {
    ...check,
    statusText,
    result: 'failed',
    problem: {
      impact: 'blocked',
      consequence: 'Your phone isn’t watching every place that you turned on.',
      fix: { type: 'retry' },
      instruction: 'Check that your phone’s location accuracy options are on first.',
    },
  };
}

function summarizeFailures(failedChecks: DiagnosticCheck[]): DiagnosisSummary | undefined {
  const worstProblem = failedChecks[0]?.problem;
  return (
    worstProblem && {
      status: worstProblem.impact,
      title: IMPACT_TITLES[worstProblem.impact],
      message: worstProblem.consequence,
      shortText: `${failedChecks.length} to fix`,
    }
  );
}

function summarizeReadiness(checks: DiagnosticCheck[], hasReminder: boolean): DiagnosisSummary {
  if (!hasReminder && checks.some(({ problem }) => problem)) {
    return {
      status: 'unused',
      title: 'No reminders are set',
      message: 'Waylist asks for what it needs when you add one. You can also get ready now.',
      shortText: 'Not in use',
    };
  }
  return {
    status: 'ready',
    title: 'Alerts are ready',
    message: 'Your reminders can ring, even while Waylist is closed.',
    shortText: 'All ready',
  };
}
