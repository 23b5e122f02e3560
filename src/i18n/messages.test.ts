import {messages} from './messages';

/** Returns each key with the names of its text's variables, such as `seeAll(heading)`. */
function listSignatures(tree, keyPrefix = '') {
  return Object.entries(tree).flatMap(([key, value]) => {
    if (typeof value !== 'string') {
      return listSignatures(value, `${keyPrefix}${key}.`);
    }
    const variableNames = new Set(value.match(/(?<=\{\{)\w+/g));
    return `${keyPrefix}${key}(${[...variableNames].sort()})`;
  });
}

describe.each(Object.entries(messages))(
  'the %s namespace',
  (_namespace, translations) => {
    it.each(['en', 'es'])(
      'has the Portuguese keys and variables in %s',
      locale => {
        expect(listSignatures(translations[locale]).sort()).toEqual(
          listSignatures(translations.pt).sort(),
        );
      },
    );
  },
);
