import { buildClaim } from '../../../test/builders';
import { getClaimTimeline } from './claimTimeline';

const CLAIM = buildClaim();
const REPORTED = { ...CLAIM, reportedOn: '2027-01-10' };
const RETURNED = { ...REPORTED, returnedOn: '2027-01-15' };

const findStep = (claim, today, kind) =>
  getClaimTimeline(claim, today).find((step) => step.kind === kind);

test('the first step of a new claim is to report the bag', () => {
  expect(getClaimTimeline(CLAIM, '2027-01-10')).toEqual([
    { kind: 'report', date: null, state: 'current' },
    { kind: 'awaitLoss', date: '2027-01-31', state: 'upcoming' },
    { kind: 'awaitReturn', date: null, state: 'upcoming' },
    { kind: 'courtAction', date: '2029-01-10', state: 'upcoming' },
  ]);
});

test('a file reference completes the report step', () => {
  const claim = { ...CLAIM, fileReference: 'CDGAF28417' };

  expect(findStep(claim, '2027-01-11', 'reported').state).toBe('done');
});

test.each([
  ['2027-01-30', 'awaitLoss'],
  ['2027-01-31', 'lost'],
  ['2027-06-01', 'lost'],
])('on %s the current step of a missing bag is %s', (today, kind) => {
  expect(findStep(REPORTED, today, kind).state).toBe('current');
});

test('the complaint periods count from the return, and court action from the arrival', () => {
  expect(getClaimTimeline(RETURNED, '2027-01-15')).toEqual([
    { kind: 'reported', date: '2027-01-10', state: 'done' },
    { kind: 'returned', date: '2027-01-15', state: 'done' },
    { kind: 'damageComplaint', date: '2027-01-22', state: 'current' },
    { kind: 'delayComplaint', date: '2027-02-05', state: 'upcoming' },
    { kind: 'courtAction', date: '2029-01-10', state: 'upcoming' },
  ]);
});

test.each([
  ['2027-01-22', 'current'],
  ['2027-01-23', 'expired'],
])('on %s the damage period is %s', (today, state) => {
  expect(findStep(RETURNED, today, 'damageComplaint').state).toBe(state);
});

test('a bag that came back unreported has no report step', () => {
  expect(findStep({ ...CLAIM, returnedOn: '2027-01-11' }, '2027-01-12', 'report')).toBeUndefined();
});

test('a period across a clock change keeps its number of days', () => {
  const claim = { ...CLAIM, arrivalDate: '2027-10-20' };

  expect(findStep(claim, '2027-10-20', 'awaitLoss').date).toBe('2027-11-10');
});

test('two years from 29 February end on 28 February', () => {
  const claim = { ...CLAIM, arrivalDate: '2028-02-29' };

  expect(findStep(claim, '2028-03-01', 'courtAction').date).toBe('2030-02-28');
});
