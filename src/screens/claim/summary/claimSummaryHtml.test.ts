import { createI18n } from '@/i18n/createI18n';
import { createDateFormatter } from '@/i18n/dateFormatter';

import { buildClaim, buildFlight, buildItem, buildUser } from '../../../../test/builders';
import { buildClaimSummaryHtml } from './claimSummaryHtml';

const CLAIM = buildClaim();

function buildHtml(fields = {}, language = 'en') {
  const { t } = createI18n(language);
  const now = new Date('2027-01-12T09:00:00Z');
  return buildClaimSummaryHtml(t, createDateFormatter({ t, language, regionCode: 'FR', now }), {
    item: buildItem(),
    account: buildUser(),
    claim: CLAIM,
    arrivalDate: CLAIM.arrivalDate,
    photoDataUri: null,
    scansSince: '2027-01-09T23:00:00Z',
    scanTimes: [],
    isPartial: false,
    ...fields,
  });
}

test('markup in any field stays text', () => {
  const markup = '"><script>alert(1)</script>';

  const html = buildHtml({
    item: buildItem({ name: markup, brand: markup, contents: markup }),
    account: buildUser({ displayName: markup }),
    claim: { ...CLAIM, fileReference: markup },
    photoDataUri: markup,
  });

  expect(html).not.toContain('<script>');
  expect(html.match(/&#60;script&#62;/g)).toHaveLength(6);
});

test('a scan time carries its UTC offset', () => {
  const html = buildHtml({ scanTimes: ['2027-01-11T13:21:00Z'] });

  expect(html).toContain('<li>11 Jan 2027, 14:21 (UTC+01:00)</li>');
});

test('the flight and the deadlines are in the owner’s language', () => {
  const html = buildHtml({ flight: buildFlight() }, 'fr');

  expect(html).toContain('<th>Vol</th><td>AF 1234');
  expect(html).toContain('31 janv. 2027');
});

test('an empty field has no row', () => {
  expect(buildHtml()).not.toContain('Brand');
});

test('a photo is embedded', () => {
  const photoDataUri = 'data:image/jpeg;base64,AAAA';

  expect(buildHtml({ photoDataUri })).toContain(`src="${photoDataUri}"`);
});
