import {
  createDailyQuiz,
  createProgress,
} from '@dev/fake-api/factories/quizFactories';
import {planReminders} from './planReminders';

const createJanuaryTime = (day, hour, minute = 0) =>
  new Date(2027, 0, day, hour, minute);

describe('the streak alert', () => {
  const planStreakAlerts = (progress, now = createJanuaryTime(13, 9)) =>
    planReminders(
      {
        prefs: {streak: true, daily: false},
        locale: 'pt',
        progress: createProgress(progress),
      },
      now,
    );

  it('is due at 20:00 when nothing has counted today', () => {
    expect(
      planStreakAlerts({streakDays: 3, lastStreakDate: '2027-01-12'}),
    ).toMatchObject([
      {
        heading: 'Sua sequência de 3 dias está em risco',
        triggerTime: createJanuaryTime(13, 20),
      },
    ]);
  });

  it('is due only tomorrow once today has counted', () => {
    expect(
      planStreakAlerts({streakDays: 4, lastStreakDate: '2027-01-13'}),
    ).toMatchObject([{triggerTime: createJanuaryTime(14, 20)}]);
  });

  it.each([
    ['a new player', {streakDays: 0, lastStreakDate: null}],
    ['a lost streak', {streakDays: 0, lastStreakDate: '2027-01-11'}],
    [
      'a lost streak in cached progress',
      {streakDays: 3, lastStreakDate: '2027-01-11'},
    ],
  ])('is not planned for %s', (_description, progress) => {
    expect(planStreakAlerts(progress)).toEqual([]);
  });

  it('stays in the plan while the system may still deliver it', () => {
    expect(
      planStreakAlerts(
        {lastStreakDate: '2027-01-12'},
        createJanuaryTime(13, 20, 10),
      ),
    ).toHaveLength(1);
  });

  it('is not planned late in the evening', () => {
    expect(
      planStreakAlerts(
        {lastStreakDate: '2027-01-12'},
        createJanuaryTime(13, 22),
      ),
    ).toEqual([]);
  });
});

describe('the daily quiz reminder', () => {
  const planDailyTimes = (state, now = createJanuaryTime(13, 9)) =>
    planReminders(
      {
        prefs: {streak: false, daily: true},
        locale: 'pt',
        progress: createProgress(),
        dailyQuiz: createDailyQuiz({state, endsAt: '2027-01-14T03:00:00.000Z'}),
      },
      now,
    ).map(({triggerTime}) => triggerTime);

  it('is due at 10:00 for two weeks while the quiz is unplayed', () => {
    const expectedTimes = Array.from({length: 14}, (_, index) =>
      createJanuaryTime(13 + index, 10),
    );

    expect(planDailyTimes('unplayed')).toEqual(expectedTimes);
  });

  it.each(['paused', 'finished'])(
    "starts tomorrow when today's quiz is %s",
    state => {
      expect(planDailyTimes(state)[0]).toEqual(createJanuaryTime(14, 10));
    },
  );

  it("starts today when the finished quiz is yesterday's", () => {
    expect(planDailyTimes('finished', createJanuaryTime(14, 0, 2))[0]).toEqual(
      createJanuaryTime(14, 10),
    );
  });
});
