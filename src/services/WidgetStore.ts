export type WidgetStore = object;
