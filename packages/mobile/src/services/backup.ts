// The alert again as a run of scheduled notifications, which iOS delivers even
// if it has suspended or ended the process. Android's service needs none.

import notifee, { TriggerType } from '@notifee/react-native';
import type { Notification } from '@notifee/react-native';
import type { AlertNotice } from '@stop-alarm/engine';
import { Platform } from 'react-native';
import { alertFor } from './notices';

/**
 * Every 5 s for two minutes, then every 30 s to the tenth. iOS keeps only 64,
 * and will not repeat one more often than once a minute.
 */
const REPEATS = Array.from({ length: 40 }, (_, index) => ({
  id: `backup:${index}`,
  afterMs: index < 24 ? index * 5000 : 120_000 + (index - 24) * 30_000,
}));

const IDS = REPEATS.map(repeat => repeat.id);

/** Notifee refuses a time that has passed, and rounds down to the second. */
const SOONEST_MS = 2000;

/** As long as the alert that it stands in for. */
const LIFE_MS = 10 * 60_000;

export const isBackup = (id = ''): boolean => IDS.includes(id);

/** iOS keeps an unanswered run in its list, for days if nobody clears it. */
export const isExpiredBackup = ({ data }: Notification): boolean =>
  typeof data?.expiresAt === 'number' && Date.now() > data.expiresAt;

function backupFor(
  notice: AlertNotice,
  id: string,
  from: number
): Notification {
  const alert = alertFor(notice, id);
  return { ...alert, data: { ...alert.data, expiresAt: from + LIFE_MS } };
}

/** Reusing the ids replaces the earlier run, with no moment left uncovered. */
export async function scheduleBackup(
  notice: AlertNotice,
  at: number
): Promise<void> {
  if (Platform.OS !== 'ios') return;
  const from = Math.max(at, Date.now() + SOONEST_MS);
  await Promise.all(
    REPEATS.map(({ id, afterMs }) =>
      notifee.createTriggerNotification(backupFor(notice, id, from), {
        type: TriggerType.TIMESTAMP,
        timestamp: from + afterMs,
      })
    )
  );
}

/** Removes those already delivered too. */
export async function cancelBackup(): Promise<void> {
  if (Platform.OS === 'ios') await notifee.cancelAllNotifications(IDS);
}

/** Leaves a run that is still to come in place. */
export const clearDeliveredBackups = (): Promise<void> =>
  notifee.cancelDisplayedNotifications(IDS);
