#!/usr/bin/env bash
# Runs a command with a throwaway PostgreSQL in CGPA_TEST_POSTGRES. It needs Debian's package.
set -euo pipefail

bin=$(dirname "$(printf '%s\n' /usr/lib/postgresql/*/bin/initdb | sort -V | tail -n 1)")
data=$(mktemp -d)
port=$(node -e "const s = require('net').createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")

# PostgreSQL refuses to run as root.
as_owner=()
if [ "$(id -u)" = 0 ]; then
  chown postgres "$data"
  as_owner=(runuser -u postgres --)
fi
postgres_tool() { (cd "$data" && "${as_owner[@]}" "$bin/$1" -D "$data/db" "${@:2}" >/dev/null); }

trap 'postgres_tool pg_ctl stop -m immediate || true; rm -rf "$data"' EXIT
postgres_tool initdb -U postgres --auth=trust --encoding=UTF8 --no-locale
postgres_tool pg_ctl start -w -l "$data/log" -o "-p $port -k $data -c listen_addresses=127.0.0.1"

CGPA_TEST_POSTGRES="postgres://postgres@127.0.0.1:$port/postgres" "$@"
