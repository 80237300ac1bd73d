#!/usr/bin/env bash
# Parses and lints all Swift, then builds and tests the part that needs only Foundation.
# The *.swift.test.ts files reuse the build that this leaves in .build/.
set -euo pipefail
cd "$(dirname "$0")/.."

exec scripts/swift-env.sh bash -euo pipefail -c '
  sources=(apps/phone/Package.swift apps/phone/targets apps/phone/modules apps/phone/watch-tests)
  find "${sources[@]:1}" -name "*.swift" -exec swiftc -frontend -parse {} +
  swift format lint --strict --parallel --recursive "${sources[@]}"
  swift test --package-path apps/phone --scratch-path .build
'
