import {act, renderHook} from '@testing-library/react-native';
import {useDebouncedValue} from './useDebouncedValue';

const DELAY_MS = 200;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [DELAY_MS - 1, 'm'],
  [DELAY_MS, 'mat'],
])(
  'with %i ms after each change, returns "%s"',
  async (intervalMs, expectedValue) => {
    const {result, rerender} = await renderHook(
      value => useDebouncedValue(value, DELAY_MS),
      {initialProps: 'm'},
    );

    for (const value of ['ma', 'mat']) {
      await rerender(value);
      await act(() => jest.advanceTimersByTime(intervalMs));
    }

    expect(result.current).toBe(expectedValue);
  },
);
