export { createFakeAmbiencePlayer as createDevAmbiencePlayer } from '@test/ambiencePlayer.fake';
