export { signalWatchDefinition as feedDefinition } from '../signalWatch/definition';
