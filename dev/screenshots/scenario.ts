import type { AppDriver, AppOptions } from '../driver/app-driver';
import type { DeviceName } from '../driver/devices';

/** The `extraDevices` of a screen's typical state. */
export const ALL_DEVICES: DeviceName[] = ['small', 'large', 'large-text', 'tablet'];

export interface ScenarioContext extends AppDriver {
  /**
   * Writes `screenshots/<feature>/<stateName>.light.png` and `.dark.png`. Each of `extraDevices`
   * adds `<stateName>.<device>.png`, in light.
   */
  captureState(stateName: string, extraDevices?: DeviceName[]): Promise<void>;
}

/** Each file in scenarios/ exports `scenarios: Scenario[]`. Every scenario has its own demo data. */
export interface Scenario extends AppOptions {
  name: string;
  run(context: ScenarioContext): Promise<void>;
}
