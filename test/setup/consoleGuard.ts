import { format } from 'node:util';

// Fails any test during which the app, React or a library logs an error or a warning.

let loggedMessages: string[] = [];

beforeEach(() => {
  loggedMessages = [];
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...args) => {
      loggedMessages.push(format(...args));
    });
  }
});

afterEach(() => {
  expect(loggedMessages).toEqual([]);
});
