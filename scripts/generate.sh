#!/usr/bin/env bash
# Regenerates server/.sqlx, server/openapi.json and src/api/schema.d.ts.
#
# With --schema-only it only migrates the scratch database and prints its URL, to compile new
# queries against: SQLX_OFFLINE=false DATABASE_URL=<that URL> cargo check
set -euo pipefail
cd "$(dirname "$0")/../server"

# One scratch database per checkout, on the server that DATABASE_URL names.
database_name="revoir_schema_$(pwd | cksum | cut -d ' ' -f 1)"
build_database_url() {
  node -e 'const url = new URL(process.argv[1]); url.pathname = process.argv[2]; console.log(url.href)' \
    "${DATABASE_URL:-postgres://postgres@127.0.0.1:5432}" "$1"
}
run_psql() {
  PGOPTIONS='-c client_min_messages=warning' psql --no-psqlrc --quiet --set ON_ERROR_STOP=1 "$@"
}
scratch_url=$(build_database_url "$database_name")

# The server migrates at start-up, but it cannot be compiled before the schema exists.
apalis_directory=$(cargo metadata --format-version 1 --filter-platform host-tuple | node -e '
  const { packages } = JSON.parse(fs.readFileSync(0, "utf8"));
  console.log(path.dirname(packages.find(({ name }) => name === "apalis-postgres").manifest_path))')
migration_arguments=(--command 'CREATE SCHEMA apalis')
for migration in "$apalis_directory"/migrations/*.sql migrations/*.sql; do
  migration_arguments+=(--file "$migration")
done
run_psql "$(build_database_url postgres)" \
  --command "DROP DATABASE IF EXISTS $database_name WITH (FORCE)" \
  --command "CREATE DATABASE $database_name"
run_psql "$scratch_url" --single-transaction --output /dev/null "${migration_arguments[@]}"

if [[ ${1:-} == --schema-only ]]; then
  echo "$scratch_url"
  exit
fi

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT
mkdir "$output_directory/queries"

# Query macros write their metadata while they expand, so the library must be recompiled.
touch src/lib.rs
SQLX_OFFLINE=false SQLX_OFFLINE_DIR="$output_directory/queries" DATABASE_URL="$scratch_url" \
  cargo run --quiet --example openapi >"$output_directory/openapi.json"

# A cold build also records the queries of apalis-postgres, which ships its own metadata.
for query in "$apalis_directory"/.sqlx/*.json; do
  rm -f "$output_directory/queries/$(basename "$query")"
done
rm -rf .sqlx
mv "$output_directory/queries" .sqlx
mv "$output_directory/openapi.json" openapi.json

cd ..
npx openapi-typescript server/openapi.json --default-non-nullable false --output src/api/schema.d.ts
