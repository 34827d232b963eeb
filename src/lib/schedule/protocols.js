export const activeProtocols = ({ protocols }) =>
  protocols.all().filter(({ status }) => status === 'active');

export const doseOf = ({ dose, unit, part }) => ({ amount: dose, unit, part });

/** Whether a protocol's dose or peptide has been edited since an instant. */
export const hadOtherDose = (protocol, instant) => instant < protocol?.doseChangedAt;

/** A backup may leave a protocol unnamed. */
export const nameOf = ({ peptides }, { name, peptideId }) => name || peptides.get(peptideId).name;
