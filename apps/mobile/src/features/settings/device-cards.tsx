import Bug from 'lucide-react-native/icons/bug';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  useDeviceSettings,
  type DeviceSettings,
} from '../../device-settings/device-settings-context';
import { Card, CardRow } from '../../ui/card';
import { SegmentedControl } from '../../ui/segmented-control';
import { Switch } from '../../ui/switch';
import { showToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const CRASH_REPORTS_LABEL = 'Send crash reports';

export function AppearanceCard(): ReactNode {
  const [{ appearance }, saveSettings] = useSavedSettings();
  return (
    <Card title="Appearance">
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => saveSettings({ appearance: value })}
        style={styles.appearance}
        testID="settings.appearance"
      />
    </Card>
  );
}

export function CrashReportsCard(): ReactNode {
  const [{ isCrashReportingEnabled }, saveSettings] = useSavedSettings();
  return (
    <Card
      title="Privacy"
      footer="A report says what failed. It never includes your lists or your e-mail address."
    >
      <CardRow
        icon={Bug}
        title={CRASH_REPORTS_LABEL}
        trailing={
          <Switch
            aria-label={CRASH_REPORTS_LABEL}
            value={isCrashReportingEnabled}
            onValueChange={(value) => saveSettings({ isCrashReportingEnabled: value })}
            testID="settings.crash-reports"
          />
        }
      />
    </Card>
  );
}

function useSavedSettings(): [DeviceSettings, (changes: Partial<DeviceSettings>) => void] {
  const { settings, updateSettings } = useDeviceSettings();
  function saveSettings(changes: Partial<DeviceSettings>): void {
    updateSettings(changes).catch(() =>
      showToast({ message: "Couldn't save that setting. It lasts until you close the app." }),
    );
  }
  return [settings, saveSettings];
}

const styles = StyleSheet.create({
  appearance: { marginHorizontal: spacing.md, marginVertical: spacing.sm },
});
