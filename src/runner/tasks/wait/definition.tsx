export { signalWatchDefinition as waitDefinition } from '../signalWatch/definition';
