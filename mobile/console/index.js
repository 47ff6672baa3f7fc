// The administrator's page, built apart from the app so that no agent's bundle holds it.
import { registerRootComponent } from 'expo';
import './entry/setupToken';
import ConsoleApp from './ConsoleApp';

registerRootComponent(ConsoleApp);
