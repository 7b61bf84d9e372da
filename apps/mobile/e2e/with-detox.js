const { withAppBuildGradle } = require('expo/config-plugins');

const APPLY_STATEMENT = 'apply from: "../../e2e/android/detox.gradle"';

/** Config plugin that adds Detox to the generated Android project. iOS needs no change. */
module.exports = function withDetox(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(APPLY_STATEMENT)) {
      gradleConfig.modResults.contents += `\n${APPLY_STATEMENT}\n`;
    }
    return gradleConfig;
  });
};
