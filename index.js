import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { nativePlatform } from './src/platform/native';
import { getServices } from './src/redux/services';

// A notification's button can start the process without the user interface.
getServices(nativePlatform);

AppRegistry.registerComponent(appName, () => () => (
  <App platform={nativePlatform} />
));
