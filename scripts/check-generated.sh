#!/usr/bin/env bash
# Fails when `npm run generate` changes a generated file, and leaves the regenerated files in place.
set -euo pipefail
cd "$(dirname "$0")/.."

list_checksums() {
  find backend/api/openapi.yaml backend/internal/api mobile/services/api/generated \
    -type f -exec cksum {} + | sort -k 3
}

previous_checksums=$(list_checksums)
npm run --silent generate
if ! diff <(echo "$previous_checksums") <(list_checksums); then
  echo "The files above did not match backend/api/source/. Commit the regenerated files." >&2
  exit 1
fi
