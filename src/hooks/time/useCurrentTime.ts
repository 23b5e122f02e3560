import {useEffect, useState} from 'react';
import {toDeviceDate, type IsoDate} from '@/utils/calendarDates';

const DATE_CHECK_INTERVAL_MS = 10_000;

/** Returns `readValue`'s result, read again every `intervalMs`. */
function usePolledValue<Value>(
  readValue: () => Value,
  intervalMs: number,
): Value {
  const [value, setValue] = useState(readValue);
  useEffect(() => {
    const timer = setInterval(() => setValue(readValue()), intervalMs);
    return () => clearInterval(timer);
  }, [readValue, intervalMs]);
  return value;
}

function getDeviceDate(): IsoDate {
  return toDeviceDate(new Date());
}

export function useCurrentTimeMs(intervalMs: number): number {
  return usePolledValue(Date.now, intervalMs);
}

/** Today in the device's time zone; the component renders again after midnight. */
export function useDeviceDate(): IsoDate {
  return usePolledValue(getDeviceDate, DATE_CHECK_INTERVAL_MS);
}
