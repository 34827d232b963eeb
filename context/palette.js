import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes } from '@/constants/palettes';

export const PaletteContext = createContext(palettes.light);

export const usePalette = () => useContext(PaletteContext);

const sheetMakers = [];

/** Makes a hook that returns the styles for the current palette, built once per palette. */
export function themedStyles(describe) {
  const sheets = new Map();
  function sheetFor(palette) {
    if (!sheets.has(palette)) sheets.set(palette, StyleSheet.create(describe(palette)));
    return sheets.get(palette);
  }
  sheetMakers.push(sheetFor);
  return function useStyles() {
    return sheetFor(usePalette());
  };
}

/** A task for each of the themed styles declared so far, which builds it ahead of its first use. */
export const styleTasks = (palette) => sheetMakers.map((sheetFor) => () => sheetFor(palette));

/** A text style for each colour of a palette, under its name. */
export const colourStyles = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([tone, color]) => [tone, { color }]));
