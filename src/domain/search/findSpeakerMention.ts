import { STOP_WORDS } from '../../data/questionWords';
import type { SpeakerOption } from '../../models/JournalSearch';
import { toSpeakerKey } from '../notes/toSpeakerKey';
import { findBook } from '../references/bookNames';
import { splitWords } from '../text/normalizeText';
import { findThemeNames } from './themeMap';

interface SpeakerMention {
  speakers: SpeakerOption[];
  startIndex: number;
  endIndex: number;
}

const SPEECH_VERB = /^(?:says?|said|preach(?:ed|es)?|teach(?:es)?|taught|speak|spoke|talk(?:ed)?|sermons?)$/;

function isHonorific(word: string): boolean {
  return word !== '' && word !== 'the' && toSpeakerKey(`${word} name`) === 'name';
}

/** Whether `word` would be read as something else than a name: "Grace", "John", "Will". */
function isCommonWord(word: string): boolean {
  return word.length < 3 || STOP_WORDS.has(word) || findThemeNames(word).length > 0 || !!findBook(word);
}

/** The longest run of words in `text` that names one of `speakers`, with the honorific before it. */
export function findSpeakerMention(text: string, speakers: readonly SpeakerOption[]): SpeakerMention | null {
  const tokens = [...text.matchAll(/[\p{L}\p{M}]+(?:['’](?!s\b)\p{L}+)*(['’]s\b)?/gu)].map((match) => ({
    word: splitWords(match[1] ? match[0].slice(0, -2) : match[0]).join(''),
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
  const getWord = (index: number): string => tokens[index]?.word ?? '';

  let bestMention: SpeakerMention | null = null;
  let bestScore = 0;
  for (const speaker of speakers) {
    const speakerWords = splitWords(speaker.name);
    const nameWords = speakerWords.filter((word) => word !== 'the' && !isHonorific(word));
    const firstIndex = tokens.findIndex(({ word }) => nameWords.includes(word));
    if (firstIndex < 0) continue;
    let nextIndex = firstIndex + 1;
    while (nameWords.includes(getWord(nextIndex))) nextIndex += 1;

    const [previousWord, word] = [getWord(firstIndex - 1), getWord(firstIndex)];
    const hasHonorific = isHonorific(previousWord);
    const isSurname = word === nameWords[nameWords.length - 1] && !isCommonWord(word);
    const isSubject = previousWord === 'by' || SPEECH_VERB.test(getWord(nextIndex));
    const isCapitalised = text[tokens[firstIndex]?.startIndex ?? 0] !== word[0];
    const isNamed = hasHonorific || isSurname || (isSubject && (isCapitalised || !isCommonWord(word)));
    if (nextIndex - firstIndex === 1 && !isNamed) continue;

    const score = nextIndex - firstIndex + Number(speakerWords.includes(previousWord));
    const startIndex = tokens[hasHonorific ? firstIndex - 1 : firstIndex]?.startIndex ?? 0;
    if (score > bestScore) {
      bestScore = score;
      bestMention = { speakers: [speaker], startIndex, endIndex: tokens[nextIndex - 1]?.endIndex ?? 0 };
    } else if (score === bestScore && bestMention?.startIndex === startIndex) {
      bestMention.speakers.push(speaker);
    }
  }
  return bestMention;
}
