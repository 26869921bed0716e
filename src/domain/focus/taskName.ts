export const MAX_TASK_NAME_LENGTH = 80;

export type TaskNameError = 'blank' | 'tooLong';

/** Counts the code points of the trimmed `taskName`, so that a surrogate pair counts once. */
export function getTaskNameLength(taskName: string): number {
  return Array.from(taskName.trim()).length;
}

export function getTaskNameError(taskName: string): TaskNameError | null {
  const length = getTaskNameLength(taskName);
  if (length === 0) return 'blank';
  return length > MAX_TASK_NAME_LENGTH ? 'tooLong' : null;
}
