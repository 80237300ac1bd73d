import './src/platform/device-locale';
// Modules load on first use, but a launch for the background task draws no screen, and an undefined task is dropped.
import './src/features/sync/background-upload';
import { registerRootComponent } from 'expo';
import { App } from './src/app/app';

registerRootComponent(App);
