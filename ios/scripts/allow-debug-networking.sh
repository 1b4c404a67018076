#!/bin/sh
# Xcode build phase. Info.plist allows only HTTPS; a debug build also needs HTTP
# on the local network, for Metro and the development server.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
