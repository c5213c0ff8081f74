import type { DeviceCalendar } from '../DeviceCalendar';

export function createNativeDeviceCalendar(): DeviceCalendar {
  return {};
}
