export const asOption = (option) =>
  typeof option === 'object' ? option : { value: option, label: String(option) };
