import {sortBy, uniqBy} from 'es-toolkit';
import type {Award} from '../../../catalog/catalogTypes.js';
import type {TitleFacts} from '../loadTitleFacts.js';
import {
  createOption,
  offerTitles,
  type QuestionDraft,
} from '../questionDraft.js';

const MAX_AWARD_COUNT = 2;
const WELL_KNOWN_AWARD =
  /Academy Award|Golden (Globe|Lion|Bear)|BAFTA|Emmy|Palme d|Baeksang|Grande Otelo/;
const MAIN_CATEGORY =
  /Best (Picture|Film$|Direct|Act|Animated|International|Foreign)|Series$|Palme|Lion|Bear/;

function listWonAwards({awards}: TitleFacts): Award[] {
  return awards.filter(({outcome}) => outcome === 'won');
}

export function draftAwardQuestions(title: TitleFacts): QuestionDraft[] {
  const awards = sortBy(
    listWonAwards(title).filter(
      ({name}) => WELL_KNOWN_AWARD.test(name.en) && name.pt !== name.en,
    ),
    [
      ({name}) => Number(!MAIN_CATEGORY.test(name.en)),
      ({name}) => name.en,
      'year',
    ],
  );
  return uniqBy(awards, ({awardId}) => awardId)
    .slice(0, MAX_AWARD_COUNT)
    .map(({awardId, name, year}) => ({
      template: 'awardTitle',
      subjectId: awardId,
      clue: name,
      answer: createOption(title, year?.toString()),
      isMinorFact: true,
      // A title with no award record may lack the data, not the award.
      listDistractors: offerTitles(
        title,
        source =>
          source.awards.length > 0 &&
          !listWonAwards(source).some(award => award.awardId === awardId),
      ),
    }));
}
