#!/bin/bash
# Xcode build phase. Embeds index.js in a release build. A debug build loads its bundle from Metro.
set -eo pipefail

if [[ "$CONFIGURATION" == "Debug" ]]; then
  export SKIP_BUNDLING=1
fi

export PROJECT_ROOT="$SRCROOT/.."
export ENTRY_FILE="index.js"
export BUNDLE_COMMAND="export:embed"
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export CLI_PATH

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
