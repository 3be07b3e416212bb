import type { TFunction } from 'i18next';

/** "Accurate to 25 m". Rounds up, so that a pin never looks more precise than it is. */
export function formatAccuracy(t: TFunction, accuracyM: number | null): string {
  if (accuracyM === null) return t('scans.accuracy.unknown');
  return accuracyM < 1000
    ? t('scans.accuracy.metres', { distance: Math.max(1, Math.ceil(accuracyM)) })
    : t('scans.accuracy.kilometres', { distance: Math.ceil(accuracyM / 100) / 10 });
}
