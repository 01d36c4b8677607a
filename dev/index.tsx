import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '../src/root';
import './preview.css';
import { browserDevice } from './stand-ins/browser-device';
import { ignoreClicksThatEndDrags } from './stand-ins/mouse-as-finger';

ignoreClicksThatEndDrags();
registerRootComponent(() => <Root device={browserDevice} />);
