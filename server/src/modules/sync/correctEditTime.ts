import {clamp, partition} from 'es-toolkit';
import type {ReceivedEditRow} from '../../db/schema/library.js';

/** Two measurements of one clock's offset differ by no more than this. */
const MAX_REQUEST_LATENCY_MS = 30_000;

/**
 * Converts an edit's device time to server time. The measured clock offset
 * includes the request's latency, so by itself it would give a retry a new time
 * and could reverse two quick edits from one device.
 */
export function correctEditTime(
  edit: Omit<ReceivedEditRow, 'updatedAt'>,
  previousEdits: ReceivedEditRow[],
): Date {
  const clientTimeMs = edit.clientUpdatedAt.getTime();
  const isSameSession = (other: ReceivedEditRow): boolean =>
    other.tokenHash === edit.tokenHash;
  const isSameClock = (other: ReceivedEditRow): boolean =>
    Math.abs(other.clockOffsetMs - edit.clockOffsetMs) <=
    MAX_REQUEST_LATENCY_MS;

  // A retry can follow a new sign-in or an adjustment of the device's clock.
  const firstAttempt = previousEdits.find(
    other =>
      other.clientUpdatedAt.getTime() === clientTimeMs &&
      (isSameSession(other) || isSameClock(other)),
  );
  if (firstAttempt) {
    return firstAttempt.updatedAt;
  }
  const [earlierEdits, laterEdits] = partition(
    previousEdits.filter(other => isSameSession(other) && isSameClock(other)),
    ({clientUpdatedAt}) => clientUpdatedAt < edit.clientUpdatedAt,
  );
  return new Date(
    clamp(
      Math.min(clientTimeMs + edit.clockOffsetMs, edit.receivedAt.getTime()),
      Math.max(
        0,
        ...earlierEdits.map(({updatedAt}) => updatedAt.getTime() + 1),
      ),
      Math.min(...laterEdits.map(({updatedAt}) => updatedAt.getTime() - 1)),
    ),
  );
}
