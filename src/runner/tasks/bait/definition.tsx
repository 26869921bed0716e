export { signalWatchDefinition as baitDefinition } from '../signalWatch/definition';
