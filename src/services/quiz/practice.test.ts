import {readPackFile} from '@dev/adapters/readPackFile';
import {
  createPracticePack,
  createProgress,
} from '@dev/fake-api/factories/quizFactories';
import {startFakeApi} from '@dev/fake-api/startFakeApi';
import {setApiUrl} from '@/services/api/apiClient';
import {chunkedStorage} from '@/services/cache/chunkedStorage';
import {downloadPracticePack, loadPracticePack} from './practicePack';
import {applyPracticeWrites} from './practiceProgress';
import {selectPracticeQuestions} from './selectPracticeQuestions';

const {levels, questions} = createPracticePack(30);
const questionIds = questions.map(({id}) => id);

describe('selectPracticeQuestions', () => {
  it('takes every unseen question before a seen one', () => {
    const selected = selectPracticeQuestions(questions, questionIds.slice(4));

    expect(selected).toEqual(expect.arrayContaining(questions.slice(0, 4)));
  });

  it('returns 10 distinct questions when all were seen', () => {
    expect(new Set(selectPracticeQuestions(questions, questionIds)).size).toBe(
      10,
    );
  });
});

describe('applyPracticeWrites', () => {
  const progress = createProgress({
    streakDays: 3,
    lastStreakDate: '2027-01-13',
  });
  const createWrite = deviceDate => ({upload: {deviceDate}, totalXp: 7550});

  it.each([
    ['2027-01-13', '2027-01-13', 3, false],
    ['2027-01-14', '2027-01-14', 4, false],
    ['2027-01-14', '2027-01-15', 4, true],
    ['2027-01-14', '2027-01-16', 0, false],
    ['2027-01-16', '2027-01-16', 1, false],
  ])(
    'turns a match on %s, seen on %s, into a streak of %i',
    (date, today, streakDays, isStreakAtRisk) => {
      expect(
        applyPracticeWrites(progress, [createWrite(date)], levels, today),
      ).toMatchObject({streakDays, isStreakAtRisk});
    },
  );

  it('changes nothing when the progress already includes the match', () => {
    const applyWrite = base =>
      applyPracticeWrites(
        base,
        [createWrite('2027-01-14')],
        levels,
        '2027-01-14',
      );

    expect(applyWrite(applyWrite(progress))).toEqual(applyWrite(progress));
  });

  it('gives an abandoned match its XP and no streak date', () => {
    const write = {
      upload: {deviceDate: '2027-01-14', abandoned: true},
      totalXp: 7550,
    };

    expect(
      applyPracticeWrites(progress, [write], levels, '2027-01-14'),
    ).toMatchObject({level: 24, streakDays: 3});
  });
});

describe('the practice pack', () => {
  const adapters = {readBundledPack: readPackFile};
  let api;

  beforeEach(async () => {
    api = await startFakeApi();
    setApiUrl(api.url);
    await downloadPracticePack('pt');
  });
  afterEach(() => api.close());

  it('is kept when the server answers that its version is current', async () => {
    api.setHandler('GET /practice-pack', ({query}) =>
      createPracticePack(query.version === '7' ? 0 : 9),
    );

    await downloadPracticePack('pt');

    expect(await loadPracticePack(adapters, 'pt')).toEqual(
      createPracticePack(),
    );
  });

  it('is the bundled one for a language that was not downloaded', async () => {
    expect((await loadPracticePack(adapters, 'es')).questions).toHaveLength(
      500,
    );
  });

  it('is the bundled one when the stored pack is damaged', async () => {
    await chunkedStorage.setItem('practicePack/pt', '{"version":');

    expect((await loadPracticePack(adapters, 'pt')).questions).toHaveLength(
      500,
    );
  });
});
