import { onePage } from './common';
import { record, table } from './declare';
import { flag, list, name, optional, positive, text } from './kinds';

export const peptides = table({
  orderBy: 'name',
  pageOf: onePage,
  fields: {
    id: name,
    name,
    isCustom: optional(flag, true),
    halfLifeHours: optional(positive),
    libraryEntryId: optional(text),
    parts: optional(list(record({ name: text, amount: positive })), []),
  },
});
