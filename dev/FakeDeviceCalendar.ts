export class FakeDeviceCalendar {
  readonly name = 'DeviceCalendar';
}
