import { AccessibilityInfo } from 'react-native';
import type { Accessibility } from '../services/types';

/** A screen reader user hears the message first, and then has to move the focus to its action. */
const SCREEN_READER_TIMEOUT_MS = 30_000;

export const accessibility: Accessibility = {
  announceMessage(message) {
    // At the default priority, VoiceOver cuts the message off when the focused row disappears.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { priority: 'high' });
  },

  async getTimeoutMs(defaultTimeoutMs) {
    const [isScreenReaderEnabled, recommendedTimeoutMs] = await Promise.all([
      AccessibilityInfo.isScreenReaderEnabled(),
      // Android's "Time to take action" setting. iOS returns the argument.
      AccessibilityInfo.getRecommendedTimeoutMillis(defaultTimeoutMs),
    ]);
    const minTimeoutMs = isScreenReaderEnabled ? SCREEN_READER_TIMEOUT_MS : defaultTimeoutMs;
    return Math.max(minTimeoutMs, recommendedTimeoutMs);
  },
};
