import { usePathname } from 'expo-router';

const TIMED_TASK_PATH_PATTERN = /^\/(assessment|challenge|daily|drill|circuit)(\/|$)/;

/** Returns whether the current route hosts a timed task, which no other screen may cover. */
export function useIsTimedTaskOpen(): boolean {
  return TIMED_TASK_PATH_PATTERN.test(usePathname());
}
