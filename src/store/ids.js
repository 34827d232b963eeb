const ID_LENGTH = 9;

/** Short, since ten years of ids must fit a browser's storage, and still 10^14 apart. */
export const newId = () =>
  Math.floor(Math.random() * 36 ** ID_LENGTH)
    .toString(36)
    .padStart(ID_LENGTH, '0');
