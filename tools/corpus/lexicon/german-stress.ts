/** Single words of the corpus that eSpeak NG stresses wrongly, by the syllable that bears the stress. Model-written. */
const BY_SYLLABLE = [
  'krankenpfleger ladekabel leguan maisbrei murmeltier schuhregal spülmaschine stundenplan unterlagen unterricht ' +
    'unterwäsche wombat zahnpasta',
  'delfin hornisse hotel koala matratze notizbuch pullover schimpanse tablette',
  // eSpeak NG gives Toilette four syllables.
  'allergie toilettenpapier',
];

/** Counted from 0; undefined where eSpeak NG is not known to err. */
export function correctedStress(word: string): number | undefined {
  const syllable = BY_SYLLABLE.findIndex((words) => words.split(' ').includes(word));
  return syllable < 0 ? undefined : syllable;
}
