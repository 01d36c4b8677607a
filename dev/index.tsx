import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '../src/root';
import { browserDevice } from './stand-ins/browser-device';

registerRootComponent(() => <Root device={browserDevice} />);
