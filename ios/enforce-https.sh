#!/bin/sh
# Xcode build phase: a Release build must embed an https API_URL and allows no cleartext HTTP.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

# react-native-config silently falls back to .env when this file is missing.
env_file="$SRCROOT/../.env.production"
if ! grep -Eqs "^API_URL=[\"']?https://" "$env_file" || ! grep -Eqs '^SUPPORT_EMAIL=.+' "$env_file"; then
  echo 'error: .env.production must set an https API_URL and SUPPORT_EMAIL' >&2
  exit 1
fi

/usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking false' \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
