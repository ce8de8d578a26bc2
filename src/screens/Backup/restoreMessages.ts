import type { BannerText } from '../../components/feedback/Banner';
import { hasItems } from '../../domain/backup/backup';
import { formatItemCounts } from '../../domain/backup/backupLabels';
import type { RestoreSummary, UnmonitoredCounts } from '../../domain/backup/restorePlan';
import { MAX_MONITORED_COUNT } from '../../domain/locationTask';
import { formatCount } from '../../domain/numberFormat';

const UNMONITORED_CAUSES: [keyof UnmonitoredCounts, string][] = [
  ['overLimitCount', `Up to ${MAX_MONITORED_COUNT} places can be monitored at once.`],
  ['noOpenTaskCount', 'A place needs an open task to alert you.'],
  ['storedOffCount', 'A place that you already have keeps its switch as it is.'],
];

export type RestorePhase = 'preview' | 'nothingToAdd' | 'running' | 'failed' | 'done';

export function describePhase(phase: RestorePhase, summary: RestoreSummary): Required<BannerText> {
  switch (phase) {
    case 'preview':
      return {
        title: 'Restore this backup?',
        message: summary.includesSettings
          ? 'Waylist is empty, so your settings will be restored too.'
          : 'Only what’s missing is added. Nothing that’s already here will change.',
      };
    case 'nothingToAdd':
      return { title: 'Nothing to add', message: 'Everything in this backup is already here.' };
    case 'running':
      return { title: 'Restoring', message: 'Keep Waylist open until this finishes.' };
    case 'failed':
      return {
        title: 'That didn’t restore',
        message: 'Nothing was changed. Check that your phone has free space, then try again.',
      };
    case 'done':
      return { title: 'Restored', message: describeResult(summary) };
  }
}

function describeResult({ addedCounts, includesSettings }: RestoreSummary): string {
  const sentences = [
    hasItems(addedCounts) && `Added ${formatItemCounts(addedCounts)}.`,
    includesSettings && 'Your settings are back.',
  ];
  return sentences.filter(Boolean).join(' ') || 'Everything was already here.';
}

/** Returns null if every location task that the backup monitors is monitored after the restore. */
export function describeUnmonitored(counts: UnmonitoredCounts): BannerText | null {
  const causes = UNMONITORED_CAUSES.filter(([key]) => counts[key] > 0);
  if (causes.length === 0) {
    return null;
  }
  const totalCount = causes.reduce((sum, [key]) => sum + counts[key], 0);
  return {
    title: `Alerts off for ${formatCount(totalCount, 'place')}`,
    message: `${causes.map(([, cause]) => cause).join(' ')} You can change this on the map.`,
  };
}
