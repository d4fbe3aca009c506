#!/bin/bash
# Xcode build phase. Copies GoogleService-Info.plist into the app. A target resource would
# fail every build that lacks the file, and only a release build requires it.
set -euo pipefail

config_file="$SRCROOT/GoogleService-Info.plist"
crashlytics_pod="$PODS_ROOT/FirebaseCrashlytics"
resources_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"

fail_build() {
  echo "error: $1 See docs/phone.md." >&2
  exit 1
}

if [[ -f "$config_file" ]]; then
  [[ -d "$crashlytics_pod" ]] || fail_build "Run pod install after adding ios/GoogleService-Info.plist."
  mkdir -p "$resources_directory"
  cp "$config_file" "$resources_directory/"
elif [[ "$CONFIGURATION" == "Release" ]]; then
  fail_build "A release build requires ios/GoogleService-Info.plist."
elif [[ -d "$crashlytics_pod" ]]; then
  fail_build "Run pod install after removing ios/GoogleService-Info.plist."
fi
