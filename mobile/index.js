import { registerRootComponent } from 'expo';
import App from './App';
import { app } from './src/app';
import { startWebApp } from './src/device/webApp';
import { startPush } from './src/push';
import { recoverPhotos } from './src/screens/message/compose/recoverPhotos';

// Before any screen, since the system also starts the app for a notification or a catch-up alone.
startPush(app);
startWebApp(app);
recoverPhotos(app);
registerRootComponent(App);
