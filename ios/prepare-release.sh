#!/bin/sh
# Xcode runs this before it bundles a release. NODE_BINARY comes from .xcode.env.
set -e
cd "$SRCROOT/.."
PATH="$(dirname "$NODE_BINARY"):$PATH" npm run -s release:prepare
