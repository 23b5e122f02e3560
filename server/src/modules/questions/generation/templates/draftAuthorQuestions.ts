import type {TitleFacts} from '../loadTitleFacts.js';
import {createOption, type QuestionDraft} from '../questionDraft.js';
import {isRelatedTitle} from './titleRelations.js';

function listAuthors({sourceMaterials}: TitleFacts): string[] {
  return sourceMaterials.flatMap(({authors}) => authors);
}

export function draftAuthorQuestions(title: TitleFacts): QuestionDraft[] {
  // Wikidata returns authors in no fixed order.
  const authors = listAuthors(title).sort();
  if (authors.length === 0) {
    return [];
  }
  const excludedNames = [...authors, ...title.credits.map(({name}) => name)];
  return [
    {
      template: 'sourceAuthor',
      answer: createOption(title, authors[0]),
      isMinorFact: true,
      listDistractors: source =>
        listAuthors(source)
          .filter(
            author =>
              !excludedNames.includes(author) && !isRelatedTitle(title, source),
          )
          .map(author => createOption(source, author)),
    },
  ];
}
