// Provides crypto.getRandomValues for uuid, so it must load first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { nativeAdapters } from './src/native/native-adapters';

function NativeApp() {
  return <App adapters={nativeAdapters} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
