# Sourced. Says where the Kotlin tools are, and puts those that .ci/kotlin installed on PATH.

kotlin_tools="${XDG_CACHE_HOME:-$HOME/.cache}/rookgate/kotlin"
kotlin_test_jars=(/usr/share/java/{junit4,hamcrest,gson}.jar)

if [[ -x "$kotlin_tools/bin/kotlinc" ]]; then
  # conda-forge's launchers find their files through these two.
  export CONDA_PREFIX="$kotlin_tools" JAVA_HOME="$kotlin_tools/lib/jvm"
  export PATH="$kotlin_tools/bin:$PATH"
fi
