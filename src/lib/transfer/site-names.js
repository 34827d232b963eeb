const WORDS = {
  L: ['left', 'l', 'lt'],
  R: ['right', 'r', 'rt'],
  upper: ['upper', 'top'],
  lower: ['lower', 'bottom'],
  abd: ['abdomen', 'abd', 'stomach', 'belly', 'tummy'],
  thigh: ['thigh'],
  arm: ['arm', 'tricep', 'triceps'],
  flank: ['flank', 'handle'],
  glute: ['glute', 'gluteus', 'buttock', 'butt'],
};
const FILLERS = ['of', 'the', 'side', 'back', 'front', 'outer', 'love', 'quadrant'];

const meaningOf = (word) => Object.keys(WORDS).find((name) => WORDS[name].includes(word)) ?? '?';
const signature = (meanings) => [...new Set(meanings)].sort().join();

const SITE_SPELLINGS = ['L', 'R'].flatMap((side) => [
  ...['upper', 'lower'].map((level) => [`abd-${side}-${level}`, ['abd', side, level]]),
  ...['thigh', 'arm', 'flank', 'glute'].flatMap((area) => [
    [`${area}-${side}`, [area, side]],
    [`${area}-${side}`, [area, side, 'upper']],
  ]),
]);

/** The id of the one site that every word of the text agrees on, or null. "Abdomen" names none. */
export function siteNamed(text) {
  const words = text.toLowerCase().split(/[\s_\-–.,:/()]+/);
  const meant = signature(words.filter((word) => word && !FILLERS.includes(word)).map(meaningOf));
  return SITE_SPELLINGS.find(([, meanings]) => signature(meanings) === meant)?.[0] ?? null;
}
