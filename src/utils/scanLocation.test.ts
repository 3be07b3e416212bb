import { buildScan } from '../../test/builders';
import { getEnclosingRegion, isLocated } from './scanLocation';

const buildLocatedScan = (lat, lng, accuracyM = 20) =>
  buildScan({ lat, lng, accuracyM, locatedAt: '2027-01-10T10:01:00Z' });

test('a position at latitude 0 and longitude 0 counts as located', () => {
  expect(isLocated(buildLocatedScan(0, 0))).toBe(true);
});

test('the region of one scan is centred on it at street level', () => {
  const region = getEnclosingRegion([buildLocatedScan(49.0047, 2.571)]);

  expect(region.latitude).toBeCloseTo(49.0047);
  expect(region.longitude).toBeCloseTo(2.571);
  expect(region.latitudeDelta).toBeLessThan(0.01);
});

test('the region of an imprecise scan holds its accuracy circle', () => {
  const { latitudeDelta } = getEnclosingRegion([buildLocatedScan(49, 2.5, 5000)]);

  expect(latitudeDelta * 111_320).toBeGreaterThan(10_000);
});

test('the region of several scans holds them all', () => {
  const region = getEnclosingRegion([buildLocatedScan(38, -9), buildLocatedScan(52, 13)]);

  expect(region).toMatchObject({ latitude: 45, longitude: 2 });
  expect(region.latitudeDelta).toBeGreaterThan(14);
  expect(region.longitudeDelta).toBeGreaterThan(22);
});

test('scans on both sides of the Pacific give a region across the antimeridian', () => {
  const region = getEnclosingRegion([buildLocatedScan(35, 140), buildLocatedScan(37, -122)]);

  expect(region.longitude).toBe(-171);
  expect(region.longitudeDelta).toBeLessThan(180);
});
