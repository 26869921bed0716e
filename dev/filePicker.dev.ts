export { createFakeFilePicker as createDevFilePicker } from '@test/filePicker.fake';
