/** What a dose of a blend can be of. */
export const partChoices = (parts) => [
  { value: null, label: 'The whole blend' },
  ...parts.map(({ name }, index) => ({ value: index, label: name })),
];
