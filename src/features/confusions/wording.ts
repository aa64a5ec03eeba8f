/** What became of a sound, to follow its name. */
export const describeConfusion = (heard: string): string =>
  heard === '' ? 'was left out' : `sounded closer to /${heard}/`;
