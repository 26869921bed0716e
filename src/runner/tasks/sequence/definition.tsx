export { signalWatchDefinition as sequenceDefinition } from '../signalWatch/definition';
