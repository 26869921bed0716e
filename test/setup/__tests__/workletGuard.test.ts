import { renderHook } from '@testing-library/react-native';
import { useDerivedValue } from 'react-native-reanimated';

function getPlainValue() {
  return 1;
}

function getWorkletValue() {
  'worklet';
  return 2;
}

function getNestedPlainValue() {
  'worklet';
  return getPlainValue();
}

it('accepts a worklet that calls a worklet', () => {
  const { result } = renderHook(() => useDerivedValue(() => getWorkletValue()));

  expect(result.current.get()).toBe(2);
});

it('rejects a worklet that calls a plain function', () => {
  expect(() => renderHook(() => useDerivedValue(() => getPlainValue()))).toThrow(
    'useDerivedValue callback > getPlainValue runs on the UI thread',
  );
});

it('rejects a plain function called through another worklet', () => {
  expect(() => renderHook(() => useDerivedValue(() => getNestedPlainValue()))).toThrow(
    'getNestedPlainValue > getPlainValue runs on the UI thread',
  );
});
