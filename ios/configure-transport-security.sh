#!/bin/sh
# Xcode build phase. Debug may use HTTP on the local network; any other configuration requires an https API.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit
fi

case "${CARCHI_API_URL:-}" in
  https://?*) ;;
  *) echo "error: CARCHI_API_URL must be an https address, received '${CARCHI_API_URL:-}'" >&2; exit 1 ;;
esac
