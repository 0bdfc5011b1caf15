#!/bin/sh
# An Xcode build phase. It keeps cleartext traffic out of a release build.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

# react-native-config would use .env if this file were missing.
if ! grep -Eq "^API_URL=[\"']?https://" "$SRCROOT/../.env.production"; then
  echo "error: API_URL in .env.production must start with https://" >&2
  exit 1
fi

/usr/libexec/PlistBuddy -c "Set :NSAppTransportSecurity:NSAllowsLocalNetworking false" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
