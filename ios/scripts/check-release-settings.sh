#!/bin/sh
# Xcode build phase. Fails a release whose API address is not HTTPS.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

case "${TRENCHLOG_API_URL:-}" in
  https://[!/]*) ;;
  *)
    echo "error: A release build needs an HTTPS address in TRENCHLOG_API_URL, got '${TRENCHLOG_API_URL:-}'." \
      'Set it in ios/Config.local.xcconfig, written as https:/$()/host.' >&2
    exit 1
    ;;
esac
