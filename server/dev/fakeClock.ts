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

/** A clock that also moves in real time, as a device's does. */
export function createRunningClock(startTime: Date | string): FakeClock {
  let offsetMs = new Date(startTime).getTime() - Date.now();
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    setTime: time => {
      offsetMs = new Date(time).getTime() - Date.now();
    },
    advanceTime: durationMs => {
      offsetMs += durationMs;
    },
  };
}
