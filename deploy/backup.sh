#!/usr/bin/env bash
# Dumps the database at DATABASE_URL into a directory and deletes expired dumps. Run it daily.
set -euo pipefail

backup_directory=${1:?usage: DATABASE_URL=... backup.sh BACKUP_DIRECTORY}
: "${DATABASE_URL:?DATABASE_URL is required}"

# With daily runs, deleting at 29 days keeps deleted accounts for at most 30.
retention_minutes=$((29 * 24 * 60))

umask 077
mkdir -p "$backup_directory"

# Runs first, so that a failing dump cannot extend the retention.
find "$backup_directory" -maxdepth 1 -name 'revoir-*.dump*' -mmin "+$retention_minutes" -delete

dump_path="$backup_directory/revoir-$(date -u +%Y%m%dT%H%M%SZ).dump"
pg_dump --format=custom --file="$dump_path.partial" "$DATABASE_URL"
mv "$dump_path.partial" "$dump_path"
echo "$dump_path"
