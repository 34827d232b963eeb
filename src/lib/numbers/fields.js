// What each number field accepts, declared once for every screen that shows it.
const AMOUNT_UNITS = ['mcg', 'mg', 'IU'];
const CONCENTRATION_UNITS = ['mcg/mL', 'mg/mL', 'IU/mL'];

export const FIELDS = {
  dose: { label: 'Dose', units: AMOUNT_UNITS },
  doseOrDraw: { label: 'Dose', units: [...AMOUNT_UNITS, 'units', 'mL'] },
  vialAmount: { label: 'Vial amount', units: AMOUNT_UNITS },
  strength: { label: 'Strength', units: AMOUNT_UNITS, isPerMl: true },
  strengthPer: { label: 'Strength per', units: ['mL'] },
  liquid: { label: 'Liquid in the vial', units: ['mL'], range: [0.01, 1000] },
  diluent: { label: 'Diluent', units: ['mL'] },
  concentration: { label: 'Concentration', units: CONCENTRATION_UNITS },
  labelConcentration: { label: 'Label concentration', units: CONCENTRATION_UNITS },
  iuPerMg: { label: 'IU per mg' },
  deadSpace: { label: 'Dead space', units: ['mL'], allowZero: true, range: [0, 1] },
  price: { label: 'Vial price', allowZero: true },
  partAmount: { label: 'Part amount', units: ['mcg', 'mg'] },
  draw: { label: 'Draw', units: ['units', 'mL'] },
  wantedDraw: { label: 'Wanted draw', units: ['units', 'mL'] },
  vialCapacity: { label: 'Vial capacity', units: ['mL'], range: [0.5, 50] },
  addedDiluent: { label: 'Diluent to add', units: ['mL'] },
  wantedConcentration: { label: 'New concentration', units: CONCENTRATION_UNITS },
  amountLeft: { label: 'Amount left', units: AMOUNT_UNITS, allowZero: true },
  lowStock: { label: 'Low-stock alert at', units: AMOUNT_UNITS, allowZero: true },
  vialCount: { label: 'Number of vials', whole: true, range: [1, 100] },
  useWithin: {
    label: 'Use within',
    units: ['days'],
    whole: true,
    allowZero: true,
    range: [0, 3650],
  },
  halfLife: { label: 'Half-life', units: ['hours'] },
};
