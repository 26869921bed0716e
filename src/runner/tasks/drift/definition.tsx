export { signalWatchDefinition as driftDefinition } from '../signalWatch/definition';
