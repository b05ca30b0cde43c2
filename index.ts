import { registerRootComponent } from 'expo';
// A background wake shows no screen, and needs only this.
import '@/services/background/recovery';
import { App } from '@/App';

registerRootComponent(App);
