const resolving = value => jest.fn(async () => value);

/** Notifee's native module. `settings` is what the system currently allows. */
export function createNotifeeModule() {
  const settings = { authorizationStatus: 1, android: { alarm: 1 }, ios: {} };

  return {
    settings,
    ANDROID_API_LEVEL: 34,
    addListener() {},
    removeListeners() {},
    getNotificationSettings: resolving(settings),
    requestPermission: resolving(settings),
    isChannelBlocked: resolving(false),
    getInitialNotification: resolving(null),
    getTriggerNotificationIds: resolving([]),
    createChannel: resolving(),
    setNotificationCategories: resolving(),
    createTriggerNotification: resolving(),
    cancelTriggerNotification: resolving(),
    cancelTriggerNotifications: resolving(),
    openNotificationSettings: resolving(),
    openAlarmPermissionSettings: resolving(),
  };
}
