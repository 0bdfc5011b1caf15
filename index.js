import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from '@/app/App';
import { nativePlatform } from '@/platform/native';
import { getServices } from '@/app/services';

// A notification's button can start the process without the user interface.
getServices(nativePlatform);

AppRegistry.registerComponent(appName, () => () => (
  <App platform={nativePlatform} />
));
