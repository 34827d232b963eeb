import { exact } from '@/src/lib/numbers/exact';
import { writeTyped } from '@/src/lib/numbers/write';

export const CANVAS = { width: 326, height: 72 };
export const BARREL = { zeroX: 36, scaleLength: 252, endX: 302, top: 18, height: 32 };
export const AXIS_Y = BARREL.top + BARREL.height / 2;

const MARK_LENGTHS = { numbered: 18, long: 13, short: 8 };

const xOfShare = (share) => BARREL.zeroX + BARREL.scaleLength * Math.min(share, 1);

/** Where a level sits on the barrel. One that does not fit stops at the last mark. */
export const xOfLevel = (volumeMl, syringe) => xOfShare(volumeMl.div(syringe.capacityMl).valueOf());

function marksOf(syringe) {
  const count = syringe.capacityMl.div(syringe.markMl).valueOf();
  return Array.from({ length: count + 1 }, (_, index) => {
    const figure = exact(syringe.mark).mul(index);
    const isEvery = (step) => figure.divisible(exact(step));
    const minor = isEvery(syringe.longMark) ? 'long' : 'short';
    return {
      figure,
      x: xOfShare(index / count),
      kind: isEvery(syringe.numeral) ? 'numbered' : minor,
    };
  });
}

const pathOf = (marks) =>
  marks.map(({ x, kind }) => `M${x.toFixed(2)} ${BARREL.top}v${MARK_LENGTHS[kind]}`).join('');

/** The printed scale as two paths and its numerals, which is far cheaper than a node per mark. */
export function scaleOf(syringe) {
  const marks = marksOf(syringe);
  const numbered = marks.filter(({ kind }) => kind === 'numbered');
  return {
    allMarks: pathOf(marks),
    numberedMarks: pathOf(numbered),
    numerals: numbered.map(({ x, figure }) => ({ x, text: writeTyped(figure) })),
  };
}
