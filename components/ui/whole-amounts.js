import { splitAtAmounts } from '@/src/lib/numbers/amounts-in-text';
import { unbroken } from './unbroken';

/** A text's children, in which no line can break between a figure and its unit. */
export function withWholeAmounts(children) {
  if (Array.isArray(children)) return children.map(withWholeAmounts);
  const pieces = typeof children === 'string' ? splitAtAmounts(children) : [];
  if (pieces.length < 2) return children;
  return pieces.map((piece, index) => (index % 2 ? unbroken(piece) : piece)).filter(Boolean);
}
