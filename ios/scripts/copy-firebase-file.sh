#!/bin/sh
# Xcode build phase. A resource reference would fail the build when the file is missing.
set -eu

source_path="$SRCROOT/GoogleService-Info.plist"
resources_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"

if [ -f "$source_path" ]; then
  mkdir -p "$resources_directory"
  cp "$source_path" "$resources_directory/"
else
  rm -f "$resources_directory/GoogleService-Info.plist"
fi
