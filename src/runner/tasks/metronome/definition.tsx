export { signalWatchDefinition as metronomeDefinition } from '../signalWatch/definition';
