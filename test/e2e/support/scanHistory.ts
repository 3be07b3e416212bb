import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { testDatabaseUrl } from './environment';

interface ScanHistory {
  count?: number;
  /** The age of the newest scan. Each further one is a minute older. */
  ageDays?: number;
  position?: { lat: number; lng: number };
  /** Scatters the scans up to this many degrees around `position`. */
  spreadDegrees?: number;
}

/** Writes to the database, since no route records a scan in the past or thousands at once. */
export async function insertScans(item: { id: string }, history: ScanHistory): Promise<void> {
  const { count = 1, ageDays = 0, position, spreadDegrees = 0 } = history;
  const location = position
    ? `${position.lat} + ${spreadDegrees} * sin(n * n), ${position.lng} + ${spreadDegrees} * sin(n), 30, at`
    : 'NULL, NULL, NULL, NULL';
  const sql = `
    INSERT INTO scans (id, token_secret, tag_code, item_id, owner_id, browser_id, scanned_at,
                       latitude, longitude, accuracy_m, located_at)
    SELECT gen_random_uuid(), gen_random_uuid(), 'AAA-0000', id, owner_id, gen_random_uuid(), at,
           ${location}
    FROM items, generate_series(1, ${count}) AS n,
         LATERAL (SELECT now() - make_interval(days => ${ageDays}, mins => n) AS at) AS time
    WHERE id = '${item.id}';
    UPDATE items SET last_scan_at = (SELECT max(scanned_at) FROM scans WHERE item_id = items.id)
    WHERE id = '${item.id}'`;
  await promisify(execFile)('psql', ['--no-psqlrc', '--command', sql, testDatabaseUrl]);
}
