import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native/createNativeServices';
import { registerNotificationHandler } from './src/store/reminders/notificationHandler';
import { getRuntime } from './src/store/runtime';

const services = createNativeServices();

// Loading starts here, so that no link or notification arrives before the store.
getRuntime(services);
registerNotificationHandler(services);

// Android starts this task when the zone or the clock changes.
AppRegistry.registerHeadlessTask(
  'SystemTimeChanged',
  () => () => getRuntime(services).synchronize(),
);

AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, { services }),
);
