import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';

import type { Claim } from '@/api/types';
import type { DateFormatter } from '@/i18n/dateFormatter';
import { lightColors } from '@/theme/colors';
import { toCalendarDate } from '@/utils/calendarDate';
import { escapeHtml } from '@/utils/escapeHtml';

import { getClaimFacts, type ClaimSubject } from '../claimFacts';
import { getClaimTimeline } from '../claimTimeline';

/** It holds only the times of scans, so a finder's position or message cannot reach the PDF. */
export interface ClaimSummary extends ClaimSubject {
  claim: Claim;
  photoDataUri: string | null;
  scansSince: string;
  /** Oldest first. */
  scanTimes: string[];
  /** The server could not confirm that `scanTimes` is complete. */
  isPartial: boolean;
}

// iOS can omit backgrounds when it prints, so the layout uses rules only.
const STYLES = `
  body { margin: 0; color: ${lightColors.text}; font: 10.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
  header { display: flex; justify-content: space-between; align-items: center; gap: 16pt; padding-bottom: 10pt; border-bottom: 2pt solid ${lightColors.primary}; }
  h1 { margin: 0; font-size: 20pt; line-height: 1.2; }
  h2 { margin: 16pt 0 4pt; color: ${lightColors.link}; font-size: 12pt; break-after: avoid; }
  p { margin: 4pt 0; }
  img { max-width: 35%; max-height: 130pt; border-radius: 8pt; }
  table { width: 100%; border-collapse: collapse; }
  tr, li { break-inside: avoid; }
  th, td { padding: 4pt 0; border-bottom: 0.5pt solid ${lightColors.strongBorder}; text-align: left; vertical-align: top; white-space: pre-wrap; }
  th { width: 42%; padding-right: 10pt; color: ${lightColors.secondaryText}; font-weight: 400; }
  td { font-weight: 600; }
  ul { margin: 4pt 0; padding: 0; columns: 170pt; list-style: none; }
  small { display: block; margin-top: 6pt; color: ${lightColors.secondaryText}; font-size: 9pt; }`;

const renderElement = (tag: string, text: string) => `<${tag}>${escapeHtml(text)}</${tag}>`;

/** Rows without a value are left out. */
function renderTable(rows: { label: string; value: string | null }[]): string {
  const cells = rows.map(({ label, value }) =>
    value ? `<tr>${renderElement('th', label)}${renderElement('td', value)}</tr>` : '',
  );
  return `<table>${cells.join('')}</table>`;
}

export function buildClaimSummaryHtml(t: TFunction, dates: DateFormatter, summary: ClaimSummary) {
  const { item, claim, photoDataUri, scanTimes, scansSince, isPartial } = summary;
  // The reader can be in another time zone.
  const formatInstant = (instant: string) =>
    `${dates.formatFullDate(instant)}, ${dates.formatTime(instant)} (UTC${format(new Date(instant), 'xxx')})`;
  const since = dates.formatFullDate(scansSince);
  const steps = getClaimTimeline(claim, toCalendarDate(dates.now));

  return `<!doctype html>
<html lang="${dates.localeCode}">
<head><meta charset="utf-8">${renderElement('title', t('claim.summary.heading'))}<style>${STYLES}</style></head>
<body>
<header>
  <div>
    ${renderElement('h1', t('claim.summary.heading'))}
    ${renderElement('p', item.name)}
    ${renderElement('small', t('claim.summary.created', { dayAndTime: formatInstant(dates.now.toISOString()) }))}
  </div>
  ${photoDataUri ? `<img alt="" src="${escapeHtml(photoDataUri)}">` : ''}
</header>
${renderElement('h2', t('claim.summary.details'))}
${renderTable([
  { label: t('claim.facts.fileReference'), value: claim.fileReference },
  { label: t('claim.facts.receiptNumber'), value: item.receiptNumber },
  { label: t('claim.facts.tagCode'), value: item.idTagCode },
  ...getClaimFacts(t, dates, summary),
])}
${renderElement('h2', t('claim.summary.dates'))}
${renderTable(
  steps.map(({ kind, date }) => ({
    label: t(`claim.steps.${kind}.summary`),
    value: date && dates.formatFullDate(date),
  })),
)}
${renderElement('small', t('claim.deadlines.guidance'))}
${renderElement('h2', t('claim.summary.scans'))}
${isPartial ? `<p>${renderElement('strong', t('claim.summary.partial'))}</p>` : ''}
${renderElement('p', t('claim.summary.scanCount', { count: scanTimes.length, since }))}
<ul>${scanTimes.map((time) => renderElement('li', formatInstant(time))).join('')}</ul>
${renderElement('small', t('claim.summary.privacy'))}
</body>
</html>`;
}
