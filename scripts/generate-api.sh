#!/usr/bin/env bash
# Writes server/openapi.json and, from it, the app's API types.
# With --check, fails if that changed either file.
set -euo pipefail
cd "$(dirname "$0")/.."

generated_files=(server/openapi.json src/services/api/schema.d.ts)
previous_checksum=$(cat "${generated_files[@]}" | cksum)

openapi_document=$(cd server && .venv/bin/python -m wendlog.openapi)
echo "$openapi_document" > server/openapi.json
npx openapi-typescript server/openapi.json --output src/services/api/schema.d.ts

if [[ ${1:-} == --check && $(cat "${generated_files[@]}" | cksum) != "$previous_checksum" ]]; then
  echo "Stale, and now regenerated: ${generated_files[*]}. Commit the result." >&2
  exit 1
fi
