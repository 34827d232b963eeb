export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;
export const BLEND_PARTS = { least: 2, most: 5 };
