export { createFakeSharing as createDevSharing } from '@test/sharing.fake';
