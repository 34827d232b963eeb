import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes } from '@/constants/palettes';

export const PaletteContext = createContext(palettes.light);

export const usePalette = () => useContext(PaletteContext);

/** Makes a hook that returns the styles for the current palette, built once per palette. */
export function themedStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const palette = usePalette();
    if (!sheets.has(palette)) sheets.set(palette, StyleSheet.create(describe(palette)));
    return sheets.get(palette);
  };
}
