import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createDeviceDependencies } from './src/platform/createDeviceDependencies';
import { createAppStore } from './src/redux/store';
import { startBackgroundHandlers } from './src/redux/thunks/lifecycleThunks';

const dependencies = createDeviceDependencies();
const store = createAppStore(dependencies);
store.dispatch(startBackgroundHandlers());

// The provider runs only when a screen is needed, so a headless start loads no screen module.
AppRegistry.registerComponent(appName, () => {
  const { App } = require('./src/App');
  return function Root() {
    return <App store={store} dependencies={dependencies} />;
  };
});
