#!/usr/bin/env bash
# Compiles the lock's plain Kotlin core and runs its tests on the JVM.
set -euo pipefail

if [[ -z "${LOCK_SCENARIOS:-}" ]]; then
  unset LOCK_SCENARIOS
elif [[ "$LOCK_SCENARIOS" != /* ]]; then
  # npm has changed folder; INIT_CWD is where the command was typed.
  export LOCK_SCENARIOS="${INIT_CWD:-$PWD}/$LOCK_SCENARIOS"
fi

cd "$(dirname "$0")/../.."
source scripts/android/kotlin-env.sh

if ! command -v kotlinc >/dev/null || ! ls "${kotlin_test_jars[@]}" >/dev/null; then
  echo "These tests need kotlinc, JUnit 4 and Gson: see docs/android.md." >&2
  exit 1
fi

output=$(mktemp -d)
trap 'rm -rf "$output"' EXIT
classpath=$(IFS=:; echo "${kotlin_test_jars[*]}")

# 2.1 is the version that React Native's Gradle build uses.
kotlinc -language-version 2.1 -api-version 2.1 -Xjdk-release=17 -Werror \
  -classpath "$classpath" -include-runtime -d "$output/tests.jar" \
  android/app/src/{main,test}/java/app/rookgate/core

test_classes=()
for file in android/app/src/test/java/app/rookgate/core/*Test.kt; do
  test_classes+=("app.rookgate.core.$(basename "$file" .kt)")
done
java -classpath "$output/tests.jar:$classpath" app.rookgate.core.RunTestsKt "${test_classes[@]}"
