import '@fontsource-variable/inter/index.css';
import { AppRegistry } from 'react-native';
import { App } from '@/app/App';
import { getServices } from '@/app/services';
import { createPreviewPlatform } from '../platform';
import './browserCompatibility';
import { signInToSampleAccount } from './testLogin';

const platform = await createPreviewPlatform(`${location.origin}/api`);

// For the browser console and the screenshot run.
Object.assign(window, { belfry: getServices(platform) });

document
  .getElementById('test-login')
  ?.addEventListener('click', () => signInToSampleAccount(platform));

AppRegistry.registerComponent('Belfry', () => () => (
  <App platform={platform} />
));
AppRegistry.runApplication('Belfry', {
  rootTag: document.getElementById('root'),
});
