import './src/utils/device/zodWithoutEval';
import { registerRootComponent } from 'expo';
import { App } from './src/App';

registerRootComponent(App);
