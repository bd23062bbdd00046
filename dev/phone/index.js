/** The entry point of debug builds: the real adapters, the local server and a fake store. */
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { name as appName } from '../../app.json';
import { App } from '../../src/app/App';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import { createFakeBilling } from '../fakeBilling';
import { SAMPLE_PRIVACY_URL, SAMPLE_TERMS_URL } from '../sampleUrls';

const services = {
  ...createNativeServices({
    apiUrl: Config.API_URL ?? 'http://localhost:8080',
    termsUrl: Config.TERMS_URL || SAMPLE_TERMS_URL,
    privacyUrl: Config.PRIVACY_URL || SAMPLE_PRIVACY_URL,
  }),
  billing: createFakeBilling(),
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
