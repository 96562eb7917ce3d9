import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { LogEntry } from '../domain/entry';

export type HistoryStackParams = {
  History: undefined;
  EntryDetail: { entryId: string };
};

export type SettingsStackParams = {
  Settings: undefined;
  PressureUnit: undefined;
  Appearance: undefined;
  Reminders: undefined;
  Widgets: undefined;
  Report: undefined;
  Backup: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type TabParams = {
  NowTab: undefined;
  HistoryTab: NavigatorScreenParams<HistoryStackParams>;
  SettingsTab: NavigatorScreenParams<SettingsStackParams>;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  EditEntry: { entry: LogEntry };
  DeleteAll: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type HistoryScreenProps<Name extends keyof HistoryStackParams> = CompositeScreenProps<
  NativeStackScreenProps<HistoryStackParams, Name>,
  RootScreenProps<'Tabs'>
>;

export type SettingsScreenProps<Name extends keyof SettingsStackParams> = CompositeScreenProps<
  NativeStackScreenProps<SettingsStackParams, Name>,
  RootScreenProps<'Tabs'>
>;

export type HistoryNavigation = NativeStackNavigationProp<HistoryStackParams>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- React Navigation types useNavigation through this global interface. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
