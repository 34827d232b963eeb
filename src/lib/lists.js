export const replaceAt = (items, index, next) =>
  items.map((item, at) => (at === index ? next : item));
