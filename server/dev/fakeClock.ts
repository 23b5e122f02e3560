import type {Clock} from '../src/time/clock.js';

export interface FakeClock extends Clock {
  setTime(time: Date | string): void;
  advanceTime(durationMs: number): void;
}

/** A clock that moves only when told to. */
export function createFakeClock(startTime: Date | string): FakeClock {
  let currentTimeMs = new Date(startTime).getTime();
  return {
    getCurrentTime: () => new Date(currentTimeMs),
    setTime: time => {
      currentTimeMs = new Date(time).getTime();
    },
    advanceTime: durationMs => {
      currentTimeMs += durationMs;
    },
  };
}
