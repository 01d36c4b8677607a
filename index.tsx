import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { phoneDevice } from './src/device/phone-device';
import { removeOldShares } from './src/device/share-cache';
import { Root } from './src/root';

removeOldShares();
registerRootComponent(() => <Root device={phoneDevice} />);
