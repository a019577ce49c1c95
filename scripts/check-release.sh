#!/usr/bin/env bash
# Fails when the output of `npm run build` or `npm run export:native` contains dev tooling.
set -euo pipefail
cd "$(dirname "$0")/.."

artifacts=(
  build/kinstay
  build/web/_expo/static/js/web/*.js
  mobile/dist/_expo/static/js/ios/*
  mobile/dist/_expo/static/js/android/*
)
# The packages, routes, database, session secret and first login of backend/dev/.
markers=(
  kinstay/dev/
  /dev/mail
  /dev/push
  /dev/clock
  kinstay_dev
  a-published-secret-for-development-only
  maja@example.com
)

exit_with_error() {
  echo "$1" >&2
  exit 1
}

dev_binary=$(mktemp)
trap 'rm -f "$dev_binary"' EXIT
go -C backend build -o "$dev_binary" ./dev

for marker in "${markers[@]}"; do
  grep -qaF "$marker" "$dev_binary" || exit_with_error "The dev server lacks \"$marker\". Update markers in $0."
  for artifact in "${artifacts[@]}"; do
    [[ -f $artifact ]] || exit_with_error "$artifact is missing. Run npm run build and npm run export:native."
    if grep -qaF "$marker" "$artifact"; then exit_with_error "$artifact contains \"$marker\"."; fi
  done
done
echo "None of ${#markers[@]} dev markers is in the ${#artifacts[@]} release artifacts."
