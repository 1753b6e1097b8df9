// Notifee's native module and the system's notification centre, which keeps
// what is showing and what is scheduled after the process has gone.

const IOS_MOST_SCHEDULED = 64;

export function createFakeNotifee(os) {
  const remove = ids =>
    ids.forEach(id => {
      centre.showing.delete(id);
      centre.scheduled.delete(id);
    });

  const centre = {
    /** -1 not asked, 0 refused, 1 allowed. */
    status: 1,
    lockScreen: 1,
    broken: false,
    blockedChannels: [],
    channels: [],
    categories: [],
    showing: new Map(),
    scheduled: new Map(),

    deliverDue() {
      for (const [id, { notification, at }] of centre.scheduled) {
        if (at > Date.now()) continue;
        centre.scheduled.delete(id);
        centre.showing.set(id, notification);
      }
    },

    module: {
      ANDROID_API_LEVEL: 36,
      createChannels: async channels => void (centre.channels = channels),
      setNotificationCategories: async all => void (centre.categories = all),
      isChannelBlocked: async id => centre.blockedChannels.includes(id),
      async displayNotification(notification) {
        if (centre.broken) throw new Error('The system refused.');
        // Android drops a notification whose channel does not exist.
        const { channelId } = notification.android ?? {};
        if (os === 'ios' || centre.channels.some(({ id }) => id === channelId))
          centre.showing.set(notification.id, notification);
      },
      async createTriggerNotification(notification, { timestamp }) {
        if (centre.scheduled.size < IOS_MOST_SCHEDULED)
          centre.scheduled.set(notification.id, {
            notification,
            at: timestamp - (timestamp % 1000),
          });
      },
      cancelNotification: async id => remove([id]),
      cancelAllNotificationsWithIds: async ids => remove(ids),
      cancelDisplayedNotificationsWithIds: async ids =>
        ids.forEach(id => centre.showing.delete(id)),
      getNotificationSettings: async () => ({
        authorizationStatus: centre.status,
        ios: { alert: 1, lockScreen: centre.lockScreen },
      }),
      requestPermission() {
        if (centre.status === -1) centre.status = 1;
        return centre.module.getNotificationSettings();
      },
    },
  };
  return centre;
}
