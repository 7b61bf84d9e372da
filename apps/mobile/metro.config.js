const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, without the parts of Sentry that are for browsers and servers.
module.exports = getSentryExpoConfig(__dirname, {
  includeWebReplay: false,
  includeWebFeedback: false,
});
