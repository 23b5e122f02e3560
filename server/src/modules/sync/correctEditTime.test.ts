import {expect, it} from 'vitest';
import {correctEditTime} from './correctEditTime.js';

function createEdit({
  clientTimeMs = 1000,
  clockOffsetMs = 0,
  tokenHash = 'phone',
}) {
  return {
    userId: 'ana',
    titleId: 'movie:603',
    tokenHash,
    clockOffsetMs,
    clientUpdatedAt: new Date(clientTimeMs),
    updatedAt: new Date(clientTimeMs + clockOffsetMs),
    receivedAt: new Date('2027-01-11'),
  };
}

it.each([
  ['a slower request', {clockOffsetMs: 5000}],
  ['a new sign-in', {clockOffsetMs: 5000, tokenHash: 'renewed'}],
  ['a clock adjustment', {clockOffsetMs: 3_600_000}],
])(
  'gives a retry the time of its first attempt despite %s',
  (_cause, retry) => {
    const firstAttempt = createEdit({clockOffsetMs: 50});

    expect(correctEditTime(createEdit(retry), [firstAttempt])).toEqual(
      firstAttempt.updatedAt,
    );
  },
);

it('orders an undo after the edit whose request was slow', () => {
  const slowEdit = createEdit({clientTimeMs: 1000, clockOffsetMs: 5000});

  const undoTime = correctEditTime(createEdit({clientTimeMs: 2000}), [
    slowEdit,
  ]);

  expect(undoTime).toEqual(new Date(6001));
});

it('orders an edit that arrives late before its undo', () => {
  const undo = createEdit({clientTimeMs: 2000});

  const editTime = correctEditTime(
    createEdit({clientTimeMs: 1000, clockOffsetMs: 9000}),
    [undo],
  );

  expect(editTime).toEqual(new Date(1999));
});

it('does not take an equal time from another clock for a retry', () => {
  const tabletEdit = createEdit({
    clockOffsetMs: 3_600_000,
    tokenHash: 'tablet',
  });

  expect(correctEditTime(tabletEdit, [createEdit({})])).toEqual(
    tabletEdit.updatedAt,
  );
});
