#!/usr/bin/env bash
# Tests the server against SeaweedFS, Mailpit, Caddy and Schemathesis, which .ci/install-components
# installs, and tests the binary that `cargo install` builds from the last commit.
set -euo pipefail
repository=$(cd "$(dirname "$0")/.." && pwd)
installation_root="$repository/.cache/installation"

# A debug build in the shared target directory reuses the compiled dependencies.
SQLX_OFFLINE=true cargo install --quiet --locked --debug --force \
  --git "file://$repository" --rev "$(git -C "$repository" rev-parse HEAD)" \
  --root "$installation_root" --target-dir "$repository/server/target" revoir-server

cd "$repository/server"
INSTALLED_SERVER_BINARY="$installation_root/bin/revoir-server" \
  cargo test --test system -- --test-threads=4 "components::${1:-}"
