import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';

import type { Claim } from '@/api/types';
import { addCalendarDays, toCalendarDate } from '@/utils/calendarDate';

// The Montreal Convention's periods, as airlines and consumer bodies state them.
const DAYS_UNTIL_LOST = 21;
const DAMAGE_COMPLAINT_DAYS = 7;
const DELAY_COMPLAINT_DAYS = 21;
const COURT_ACTION_YEARS = 2;

export type ClaimStepKind =
  | 'report'
  | 'reported'
  | 'awaitLoss'
  | 'lost'
  | 'awaitReturn'
  | 'returned'
  | 'damageComplaint'
  | 'delayComplaint'
  | 'courtAction';

export interface ClaimStep {
  kind: ClaimStepKind;
  /** The `YYYY-MM-DD` day of an event, or the last day of a period. Null while it is unknown. */
  date: string | null;
  state: 'done' | 'current' | 'upcoming' | 'expired';
}

export type ClaimProgress = Pick<
  Claim,
  'arrivalDate' | 'fileReference' | 'reportedOn' | 'returnedOn'
>;

/** The steps of `claim` in order. The first that is neither done nor expired is `current`. */
export function getClaimTimeline(claim: ClaimProgress, today: string): ClaimStep[] {
  const courtActionDate = toCalendarDate(addYears(parseISO(claim.arrivalDate), COURT_ACTION_YEARS));
  const steps = [
    ...getReportSteps(claim),
    ...(claim.returnedOn
      ? getReturnedSteps(claim.returnedOn, today)
      : getMissingSteps(claim.arrivalDate, today)),
    createDeadline('courtAction', courtActionDate, today),
  ];
  const currentStep = steps.find(({ state }) => state === 'upcoming');
  return steps.map((step) => (step === currentStep ? { ...step, state: 'current' } : step));
}

function getReportSteps({ fileReference, reportedOn, returnedOn }: ClaimProgress): ClaimStep[] {
  // The airline issues a file reference only when it takes a report.
  if (reportedOn || fileReference) return [{ kind: 'reported', date: reportedOn, state: 'done' }];
  return returnedOn ? [] : [{ kind: 'report', date: null, state: 'upcoming' }];
}

function getMissingSteps(arrivalDate: string, today: string): ClaimStep[] {
  const lossDate = addCalendarDays(arrivalDate, DAYS_UNTIL_LOST);
  return [
    { kind: today < lossDate ? 'awaitLoss' : 'lost', date: lossDate, state: 'upcoming' },
    { kind: 'awaitReturn', date: null, state: 'upcoming' },
  ];
}

function getReturnedSteps(returnedOn: string, today: string): ClaimStep[] {
  return [
    { kind: 'returned', date: returnedOn, state: 'done' },
    createDeadline('damageComplaint', addCalendarDays(returnedOn, DAMAGE_COMPLAINT_DAYS), today),
    createDeadline('delayComplaint', addCalendarDays(returnedOn, DELAY_COMPLAINT_DAYS), today),
  ];
}

function createDeadline(kind: ClaimStepKind, lastDay: string, today: string): ClaimStep {
  return { kind, date: lastDay, state: today > lastDay ? 'expired' : 'upcoming' };
}
