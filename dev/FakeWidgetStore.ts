export class FakeWidgetStore {
  readonly name = 'WidgetStore';
}
