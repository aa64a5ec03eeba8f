import { PASS_SCORE, PRAISE_SCORE } from '@/scoring';

export interface GuideTerm {
  /** A mark as it looks in use. Terms that are words have none. */
  specimen?: string;
  term: string;
  meaning: string;
}

export const NOTATION: GuideTerm[] = [
  {
    specimen: '/ʃɪp/',
    term: 'Slashes',
    meaning: 'Between them are a word’s sounds, not its letters. This is “ship”.',
  },
  { specimen: 'əˈbaʊt', term: 'Stress', meaning: 'The syllable after the tick is the strong one: “aBOUT”.' },
  { specimen: 'aː', term: 'Length', meaning: 'Hold the sound before the two dots about twice as long.' },
  {
    specimen: 'bɔ̃',
    term: 'Nasal vowel',
    meaning: 'Under a tilde, let air out through your nose too: “bon”.',
  },
  { specimen: 'lez‿ami', term: 'Liaison', meaning: 'The tie runs one word into the next: “les amis”.' },
  { specimen: 'aꜜme', term: 'Pitch accent', meaning: 'In Japanese, the voice steps down at the arrow.' },
];

export const SCORES: GuideTerm[] = [
  {
    term: 'Total',
    meaning: `${PASS_SCORE} is clear, and ${PRAISE_SCORE} excellent. If the thing you are practising is wrong, the total stays under ${PASS_SCORE}, however good the rest was.`,
  },
  {
    term: 'Sound match',
    meaning: 'How close your vowels and consonants were to a native speaker’s. It counts the most.',
  },
  { term: 'Length', meaning: 'Whether long and short sounds were kept apart, at a natural pace.' },
  {
    term: 'Pitch contour',
    meaning: 'Whether the stress fell on the right syllable or, in Japanese, the accent on the right beat.',
  },
  {
    term: 'When it seems wrong',
    meaning:
      'The scorer makes mistakes, more of them in noise. Try somewhere quiet, a hand’s length from the microphone, and trust a pattern over one try. It is not an exam grade.',
  },
];
