import { act, renderHook } from '@testing-library/react-native';
import { useCooldown } from '../useCooldown';

describe('useCooldown', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    [499, true],
    [500, false],
  ])('after %i of 500 ms, isCoolingDown is %s', async (elapsedMs, isCoolingDown) => {
    const { result } = await renderHook(() => useCooldown(500));
    await act(() => result.current.startCooldown());

    await act(() => jest.advanceTimersByTime(elapsedMs));

    expect(result.current.isCoolingDown).toBe(isCoolingDown);
  });
});
