import './configureZod';
import { registerRootComponent } from 'expo';
import './device/network/sharedScript';
// Defined at load, because the system may start the app with no screen to deliver a position or to catch up.
import './services/catchUpTask';
import './services/trackingTask';
import App from './App';

registerRootComponent(App);
