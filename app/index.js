import './configureZod';
import { registerRootComponent } from 'expo';
// Defined at load, because the system may start the app with no screen just to deliver a position.
import './services/trackingTask';
import App from './App';

registerRootComponent(App);
