export { signalWatchDefinition as holdTheLineDefinition } from '../signalWatch/definition';
