import { buildScan } from '../../../../test/builders';
import { createScanIndex } from './scanClusters';

const MAP_WIDTH = 390;
const PARIS = { latitude: 48.86, longitude: 2.35, latitudeDelta: 0.5, longitudeDelta: 0.5 };

const buildScans = (positions) =>
  positions.map(([lat, lng, itemId = 'suitcase'], index) =>
    buildScan({ id: `scan-${index}`, lat, lng, itemId }),
  );

test('5,000 scans in one city need fewer than 100 markers, which count them all', () => {
  const positions = Array.from({ length: 5000 }, (_, index) => [
    48.7 + (index % 70) * 0.004,
    2.2 + Math.floor(index / 70) * 0.004,
  ]);

  const markers = createScanIndex(buildScans(positions), MAP_WIDTH).findMarkers(PARIS);

  expect(markers.length).toBeLessThan(100);
  expect(markers.reduce((total, { scanCount = 1 }) => total + scanCount, 0)).toBe(5000);
});

test('a scan far outside the region gets no marker', () => {
  const index = createScanIndex(buildScans([[35.55, 139.78]]), MAP_WIDTH);

  expect(index.findMarkers(PARIS)).toEqual([]);
});

test('a cluster splits in its expansion region', () => {
  const scans = buildScans([
    [48.86, 2.35],
    [48.86, 2.36],
  ]);
  const index = createScanIndex(scans, MAP_WIDTH);
  const [cluster] = index.findMarkers(PARIS);

  expect(index.findMarkers(index.getExpansionRegion(cluster))).toEqual(scans);
});

describe('scans at one position', () => {
  const index = createScanIndex(buildScans(Array(12).fill([48.86, 2.35])), MAP_WIDTH);
  const [cluster] = index.findMarkers(PARIS);

  test('stay one cluster at the highest zoom', () => {
    const closeRegion = { ...PARIS, latitudeDelta: 0.0001, longitudeDelta: 0.0001 };

    expect(index.findMarkers(closeRegion)).toMatchObject([{ scanCount: 12 }]);
  });

  test('have no expansion region', () => {
    expect(index.getExpansionRegion(cluster)).toBeNull();
  });

  test('can all be listed', () => {
    expect(index.getScanIds(cluster).size).toBe(12);
  });
});

test.each([
  ['one item', 'suitcase', 'suitcase'],
  ['several items', 'bike', null],
])('a cluster of %s has the matching itemId', (_, secondItemId, expectedItemId) => {
  const scans = buildScans([
    [48.86, 2.35, 'suitcase'],
    [48.86, 2.35, secondItemId],
  ]);

  const [cluster] = createScanIndex(scans, MAP_WIDTH).findMarkers(PARIS);

  expect(cluster.itemId).toBe(expectedItemId);
});
