/** Storage cannot be written safely until the process restarts. */
export class RestartRequiredError extends Error {
  constructor(key: string) {
    super(`key "${key}" read as null after a failed read`);
  }
}

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`schemaVersion must be at most ${supportedVersion}, received ${storedVersion}`);
  }
}
