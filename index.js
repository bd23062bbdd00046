// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices({
  apiUrl: Config.API_URL,
  termsUrl: Config.TERMS_URL,
  privacyUrl: Config.PRIVACY_URL,
  sentryDsn: Config.SENTRY_DSN,
});

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
