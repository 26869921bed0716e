import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion as useReducedMotionAtLaunch } from 'react-native-reanimated';

const ReduceMotionContext = createContext(false);

/** Follows the system's Reduce Motion setting from launch on. */
export function ReduceMotionProvider({ children }: PropsWithChildren): ReactNode {
  const [isEnabled, setIsEnabled] = useState(useReducedMotionAtLaunch());

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);

  return <ReduceMotionContext value={isEnabled}>{children}</ReduceMotionContext>;
}

export function useReduceMotion(): boolean {
  return use(ReduceMotionContext);
}
