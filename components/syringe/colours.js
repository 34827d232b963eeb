// One per vial drawn into a syringe. Green, amber and red are left out, as they mean status.
export const BAND_COLOURS = ['#3B82F6', '#A855F7', '#06B6D4', '#EC4899'];

// The real caps are colour-coded, which is how people tell a U-40 syringe from a U-100.
export const CAP_COLOURS = { 'U-100': '#F58A1F', 'U-40': '#E0443A' };
