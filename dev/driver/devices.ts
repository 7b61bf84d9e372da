interface Device {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  fontScale?: number;
}

/** Sizes are in points. The viewports differ, because the page reads `fontScale` when it resizes. */
const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  'large-text': {
    viewport: { width: 393, height: 852 },
    insets: { top: 59, bottom: 34 },
    fontScale: 2,
  },
} satisfies Record<string, Device>;

export type DeviceName = keyof typeof DEVICES;

export function getDevice(name: DeviceName): Device {
  return DEVICES[name];
}
