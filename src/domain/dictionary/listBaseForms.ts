/** `plural` also covers the third person singular; `derived` is a different word with the same root. */
export type Inflection = 'spelling' | 'plural' | 'verb' | 'comparative' | 'derived';

export interface BaseForm {
  key: string;
  inflection: Inflection;
}

const SUFFIXES: readonly (readonly [string, Inflection])[] = [
  ['s', 'plural'],
  ['es', 'plural'],
  ['edst', 'verb'],
  ['eth', 'verb'],
  ['est', 'verb'],
  ['ed', 'verb'],
  ['ing', 'verb'],
  ['ings', 'verb'],
  ['st', 'verb'],
  ['est', 'comparative'],
  ['er', 'comparative'],
  ['er', 'derived'],
  ['ers', 'derived'],
  ['ly', 'derived'],
  ['ness', 'derived'],
];

/** From the KJV's spelling to Webster's. */
const SPELLING_RULES: readonly (readonly [RegExp, string])[] = [
  [/(?<=\w{2})our/, 'or'],
  [/shew/, 'show'],
  [/(?<=[^aeiou])re$/, 'er'],
  [/ence$/, 'ense'],
  [/ise$/, 'ize'],
  [/ick$/, 'ic'],
  [/ae/, 'e'],
  [/^en/, 'in'],
  [/^in/, 'en'],
  [/ll(?=\w{2})/, 'l'],
  [/(?<=[^l])l(?=$|ful|ness|ment)/, 'll'],
  [/^sted/, 'stead'],
  [/men$/, 'man'],
  [/ves$/, 'f'],
  [/ves$/, 'fe'],
];

const MIN_STEM_LENGTH = 2;

/** The spellings that `stem` can have had before `suffix` was appended, most likely first. */
function restoreStems(stem: string, suffix: string): string[] {
  if (suffix === 's') return stem.endsWith('s') ? [] : [stem];
  if (stem.endsWith('i')) return [`${stem}e`, `${stem.slice(0, -1)}y`];
  if (!/^[ei]/.test(suffix)) return [stem];
  if (/([^aeiou])\1$/.test(stem)) {
    return /[lsfz]$|^.{3}$/.test(stem) ? [stem, stem.slice(0, -1)] : [stem.slice(0, -1), stem];
  }
  if (suffix.startsWith('ing') && /^.y$/.test(stem)) return [`${stem.slice(0, -1)}ie`];
  // "hated" is from "hate", since "hat" doubles its consonant; "singeth" is from "sing", not "singe".
  const prefersBareStem = /(ng|[aeiou]{2}[^aeiousvz]|[wxy]|ur[nl]|oo)$/.test(stem);
  return prefersBareStem ? [stem, `${stem}e`] : [`${stem}e`, stem];
}

function listRespellings(key: string): string[] {
  return SPELLING_RULES.filter(([pattern]) => pattern.test(key)).map(([pattern, replacement]) =>
    key.replace(pattern, replacement),
  );
}

/** Candidate headwords for the lookup key `key`, most likely first. Most are not words: the caller looks them up. */
export function listBaseForms(key: string): BaseForm[] {
  const inflectedForms = SUFFIXES.filter(
    ([suffix]) => key.endsWith(suffix) && key.length - suffix.length >= MIN_STEM_LENGTH,
  ).flatMap(([suffix, inflection]) =>
    restoreStems(key.slice(0, -suffix.length), suffix)
      .flatMap((stem) => [stem, ...listRespellings(stem)])
      .map((stem) => ({ key: stem, inflection })),
  );
  return [
    ...inflectedForms.filter((form) => form.inflection === 'plural'),
    ...listRespellings(key).map((stem): BaseForm => ({ key: stem, inflection: 'spelling' })),
    ...inflectedForms.filter((form) => form.inflection !== 'plural'),
  ];
}
