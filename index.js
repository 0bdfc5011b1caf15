import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { nativePlatform } from './src/platform/native';

AppRegistry.registerComponent(appName, () => () => (
  <App platform={nativePlatform} />
));
