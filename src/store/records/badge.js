import { onePage } from './common';
import { table } from './declare';
import { instant, name, optional } from './kinds';

export const badges = table({
  orderBy: 'earnedAt',
  pageOf: onePage,
  fields: { id: name, code: name, earnedAt: optional(instant) },
});
