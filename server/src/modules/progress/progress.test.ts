import {beforeEach, describe, expect, it} from 'vitest';
import {
  creditStreakDates,
  fetchProgress,
  playMatch,
} from '../../../test/matchFactories.js';
import {insertQuestions} from '../../../test/questionFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {awardTitleXp} from './awardTitleXp.js';

const {database, clock, signIn} = await setUpTestServer();

let user;

beforeEach(async () => {
  user = await signIn();
});

describe('the streak', () => {
  it('is 2 after matches on Monday at 10:00 and Tuesday at 22:30 in São Paulo', async () => {
    await insertQuestions(database, 10);

    for (const time of [
      '2027-01-11T10:00:00-03:00',
      '2027-01-12T22:30:00-03:00',
    ]) {
      clock.setTime(time);
      await playMatch(user, {mode: 'daily'});
    }

    expect(await fetchProgress(user)).toMatchObject({
      streakDays: 2,
      recentStreakDates: ['2027-01-11', '2027-01-12'],
    });
  });

  it('counts practice and the daily quiz on one date once', async () => {
    await insertQuestions(database, 10);
    await creditStreakDates(user, [
      '2027-01-08',
      '2027-01-09',
      '2027-01-10',
      '2027-01-11',
    ]);

    await playMatch(user, {mode: 'daily'});

    expect(await fetchProgress(user)).toMatchObject({
      streakDays: 4,
      isStreakAtRisk: false,
    });
  });

  it('is not credited by a competitive match', async () => {
    await insertQuestions(database, 5);

    await playMatch(user);

    expect(await fetchProgress(user)).toMatchObject({streakDays: 0});
  });

  it('is at risk when its last date is yesterday', async () => {
    await creditStreakDates(user, ['2027-01-10']);

    expect(await fetchProgress(user)).toMatchObject({
      streakDays: 1,
      isStreakAtRisk: true,
    });
  });

  it('shows 0 when its last date is before yesterday', async () => {
    await creditStreakDates(user, ['2027-01-09']);

    expect(await fetchProgress(user)).toMatchObject({
      streakDays: 0,
      isStreakAtRisk: false,
    });
  });

  it('restarts at 1 after a gap and keeps the longest', async () => {
    await creditStreakDates(user, ['2026-12-31', '2027-01-01', '2027-01-11']);

    expect(await fetchProgress(user)).toMatchObject({
      streakDays: 1,
      longestStreak: 2,
    });
  });

  it('joins two runs when a late upload fills the gap', async () => {
    await creditStreakDates(user, ['2027-01-09', '2027-01-11', '2027-01-10']);

    expect(await fetchProgress(user)).toMatchObject({streakDays: 3});
  });

  it('credits a device date at most one day ahead', async () => {
    await creditStreakDates(user, ['2030-06-01']);

    expect(await fetchProgress(user)).toMatchObject({
      lastStreakDate: '2027-01-12',
    });
  });
});

describe('title XP', () => {
  const awardXp = (titleId, actions) =>
    awardTitleXp(database, {
      userId: user.userId,
      titleId,
      actions,
      now: clock.getCurrentTime(),
    });

  it('is awarded once per action', async () => {
    await awardXp('movie:605', ['watched']);

    const award = await awardXp('movie:605', ['rating', 'watched']);

    expect(award).toMatchObject({xpGained: 15});
  });

  it('is separate for a movie and a series with the same number', async () => {
    await awardXp('movie:605', ['favorite']);

    await awardXp('series:605', ['favorite']);

    expect(await fetchProgress(user)).toMatchObject({xp: 6});
  });
});
