/** A document's score is its fame times the weight of its best match. */
const MATCH_WEIGHTS = {
  wholeName: 1000,
  firstWords: 40,
  namePrefix: 20,
  innerWords: 10,
  innerPrefix: 4,
  scatteredWords: 1,
};

interface NamePattern {
  /** A substring of a document's `names`. */
  text: string;
  weight: number;
}

/** Returns the ways in which a name can contain `phrase`, best first. */
export function listNamePatterns(
  phrase: string,
  phraseWeight = 1,
): NamePattern[] {
  return [
    {text: `| ${phrase} |`, weight: MATCH_WEIGHTS.wholeName},
    {text: `| ${phrase} `, weight: MATCH_WEIGHTS.firstWords},
    {text: `| ${phrase}`, weight: MATCH_WEIGHTS.namePrefix},
    {text: ` ${phrase} `, weight: MATCH_WEIGHTS.innerWords},
    {text: ` ${phrase}`, weight: MATCH_WEIGHTS.innerPrefix},
    {text: '', weight: MATCH_WEIGHTS.scatteredWords},
  ].map(({text, weight}) => ({text, weight: weight * phraseWeight}));
}
