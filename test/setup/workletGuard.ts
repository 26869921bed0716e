// Jest runs worklets on one thread, so a worklet that calls a plain function passes here and
// crashes on a phone. This guard inspects the compiled worklet and throws instead.

const WORKLET_HOOK_NAMES = [
  'useAnimatedProps',
  'useAnimatedReaction',
  'useAnimatedStyle',
  'useDerivedValue',
  'useFrameCallback',
];

/** A worklet on a phone, although its single-threaded build is a plain function. */
const EXEMPT_FUNCTION_NAME = 'scheduleOnRN';

const checkedWorklets = new WeakSet();

/** Throws unless `callback` and every captured function that it calls are worklets. */
export function assertWorklet(callback, callPath: string) {
  if (checkedWorklets.has(callback)) return;
  if (callback.__workletHash === undefined) {
    throw new Error(`${callPath} runs on the UI thread but has no 'worklet' directive`);
  }
  for (const [name, value] of Object.entries(callback.__closure)) {
    if (typeof value !== 'function' || name === EXEMPT_FUNCTION_NAME) continue;
    const isCalled = new RegExp(`(?<![\\w.])${name}(\\?\\.)?\\(`).test(callback.__initData.code);
    if (isCalled) assertWorklet(value, `${callPath} > ${name}`);
  }
  checkedWorklets.add(callback);
}

/** Returns the `reanimated` module with each hook checking the callbacks that it receives. */
export function guardWorkletHooks(reanimated) {
  const guardedHooks = WORKLET_HOOK_NAMES.map((hookName) => [
    hookName,
    (...args) => {
      for (const argument of args) {
        if (typeof argument === 'function') assertWorklet(argument, `${hookName} callback`);
      }
      return reanimated[hookName](...args);
    },
  ]);
  return { __esModule: true, ...reanimated, ...Object.fromEntries(guardedHooks) };
}
