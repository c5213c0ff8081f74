import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { EventStatus } from '@/domain/records/event';

export type TabParamList = {
  Progress: undefined;
  Settings: undefined;
  Timeline: undefined;
  Today: { opensCallSheet: boolean } | undefined;
};

export type RootParamList = {
  AmountsOwed: undefined;
  CallHistory: undefined;
  Conditions: undefined;
  DailyReminder: undefined;
  DataNotice: undefined;
  DeadlineReminders: undefined;
  DeleteAllData: undefined;
  /** `status` preselects a status for the event with `eventId`. */
  EventEditor: { eventId: string; status?: EventStatus } | undefined;
  Export: undefined;
  PaymentEditor: { paymentId: string } | undefined;
  Paywall: undefined;
  ProfileEditor: undefined;
  ServiceEntryEditor: { entryId: string } | undefined;
  Setup: undefined;
  Support: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  UpcomingReminders: undefined;
  Welcome: undefined;
  Widgets: undefined;
};

export type RootScreenProps<Name extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    RootScreenProps<'Tabs'>
  >;
