import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  buildReminderSchedule,
  REMINDER_IDENTIFIERS,
  type ReminderSettings,
} from '../../domain/reminderSchedule';
import {
  DEFAULT_REMINDER_TIME,
  type MinuteOfDay,
  normalizeReminderTimes,
  PRESET_REMINDER_TIMES,
} from '../../domain/reminderTimes';
import type { NotificationPermission } from '../../gateways/notifications';
import { showBanner } from '../../stores/storeActions';
import { getCurrentTimestamp } from '../clock';
import { runWhileInForeground } from '../foreground';
import type { ServiceContext, Startable } from '../serviceContext';
import type { SettingsService } from '../settingsService';

interface ReminderState {
  permission: NotificationPermission;
}

/**
 * Keeps the pending notifications equal to the schedule that the settings define. Switching a
 * reminder on requests permission first. No method rejects: a failure shows a banner.
 */
export interface ReminderService extends Startable {
  store: StoreApi<ReminderState>;
  setDailyEnabled(isEnabled: boolean): Promise<void>;
  /** Resolves to whether `times` were stored. An empty array switches the daily reminders off. */
  setDailyTimes(times: readonly MinuteOfDay[]): Promise<boolean>;
  /** Replaces the daily times with the preset and switches them on. */
  applyDailyPreset(): Promise<void>;
  setFollowUpEnabled(isEnabled: boolean): Promise<void>;
}

function hasScheduleChanged(current: ReminderSettings, previous: ReminderSettings): boolean {
  return (
    current.dailyRemindersEnabled !== previous.dailyRemindersEnabled ||
    current.dailyReminderMinutes !== previous.dailyReminderMinutes ||
    current.followUpEnabled !== previous.followUpEnabled ||
    (current.followUpEnabled && current.lastEntrySavedAt !== previous.lastEntrySavedAt)
  );
}

export function createReminderService(
  { gateways: { lifecycle, locale, notifications }, stores }: ServiceContext,
  settings: SettingsService,
): ReminderService {
  const store = createStore<ReminderState>(() => ({ permission: 'undetermined' }));
  const mutex = new Mutex();

  async function applySchedule(): Promise<void> {
    const schedule = buildReminderSchedule(
      stores.settings.getState(),
      getCurrentTimestamp(),
      (timestamp) => locale.getUtcOffsetMinutes(timestamp),
    );
    for (const identifier of REMINDER_IDENTIFIERS) {
      if (!schedule.some((reminder) => reminder.identifier === identifier)) {
        await notifications.cancelNotification(identifier);
      }
    }
    for (const reminder of schedule) {
      await notifications.scheduleNotification(reminder);
    }
  }

  /** Switches the reminders off if the permission has been revoked. */
  async function refreshPermission(): Promise<void> {
    const { dailyRemindersEnabled, followUpEnabled } = stores.settings.getState();
    const permission = await notifications.getPermission();
    store.setState({ permission });
    if (permission !== 'granted' && (dailyRemindersEnabled || followUpEnabled)) {
      await settings.changeSettings({ dailyRemindersEnabled: false, followUpEnabled: false });
    }
  }

  function enqueueReconciliation(): void {
    mutex
      .runExclusive(async () => {
        await refreshPermission();
        await applySchedule();
      })
      .catch(() =>
        showBanner(stores, "Couldn't update your reminders. Reopen Stillair to try again."),
      );
  }

  async function changeSettingsIfPermitted(changes: Partial<ReminderSettings>): Promise<void> {
    try {
      const permission = await notifications.requestPermission();
      store.setState({ permission });
      if (permission === 'granted') {
        await settings.changeSettings(changes);
      }
    } catch {
      showBanner(stores, "Couldn't turn on reminders. Please try again.");
    }
  }

  return {
    store,

    async setDailyEnabled(isEnabled) {
      if (isEnabled) {
        const times = stores.settings.getState().dailyReminderMinutes;
        await changeSettingsIfPermitted({
          dailyRemindersEnabled: true,
          dailyReminderMinutes: times.length > 0 ? times : [DEFAULT_REMINDER_TIME],
        });
      } else {
        await settings.changeSettings({ dailyRemindersEnabled: false });
      }
    },

    setDailyTimes: (times) =>
      settings.changeSettings({
        dailyReminderMinutes: normalizeReminderTimes(times),
        ...(times.length === 0 && { dailyRemindersEnabled: false }),
      }),

    applyDailyPreset: () =>
      changeSettingsIfPermitted({
        dailyRemindersEnabled: true,
        dailyReminderMinutes: [...PRESET_REMINDER_TIMES],
      }),

    async setFollowUpEnabled(isEnabled) {
      if (isEnabled) {
        await changeSettingsIfPermitted({ followUpEnabled: true });
      } else {
        await settings.changeSettings({ followUpEnabled: false });
      }
    },

    start() {
      const unsubscribeFromSettings = stores.settings.subscribe((current, previous) => {
        if (hasScheduleChanged(current, previous)) {
          enqueueReconciliation();
        }
      });
      // The permission and the time zone can change while the app is in the background.
      const unsubscribeFromLifecycle = runWhileInForeground(lifecycle, () => {
        enqueueReconciliation();
        return () => undefined;
      });
      return () => {
        unsubscribeFromSettings();
        unsubscribeFromLifecycle();
      };
    },
  };
}
