import { API_URL } from '@env';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services';
import { createConfig } from './src/services/config';

const config = createConfig({ apiUrl: API_URL, isDebugBuild: __DEV__ });
const services = createNativeServices(config);

const NativeApp = () => <App config={config} services={services} />;

AppRegistry.registerComponent(appName, () => NativeApp);
