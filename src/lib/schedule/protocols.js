export const activeProtocols = ({ protocols }) =>
  protocols.all().filter(({ status }) => status === 'active');

export const doseOf = ({ dose, unit, part }) => ({ amount: dose, unit, part });

/** A backup may leave a protocol unnamed. */
export const nameOf = ({ peptides }, { name, peptideId }) => name || peptides.get(peptideId).name;
