export { keepRunning } from './keepRunning';
export { setRecovery } from './recovery';
