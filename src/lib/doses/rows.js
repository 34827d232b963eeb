import { syringeById } from '../draw/syringes';
import { exact, toExactText } from '../numbers/exact';

const DRAW_COLUMNS = [
  'deducted',
  'volumeMl',
  'secondVialId',
  'secondAmount',
  'secondDeducted',
  'secondVolumeMl',
  'iuPerMg',
];

function drawColumns({ draft, vial, secondVial, mix, plans: [first, second] }) {
  const involvesIu = draft.unit === 'IU' || mix.unit === 'IU';
  return {
    deducted: toExactText(vial && first?.cost),
    volumeMl: toExactText(first?.volumeMl),
    secondVialId: secondVial?.id ?? null,
    secondAmount: toExactText(second?.dose.amount),
    secondDeducted: toExactText(second?.cost),
    secondVolumeMl: toExactText(second?.volumeMl),
    iuPerMg: involvesIu ? toExactText(mix.iuPerMg) : null,
  };
}

const savedColumns = ({ edited }) =>
  Object.fromEntries(DRAW_COLUMNS.map((name) => [name, edited[name]]));

/** The rows that record a reviewed injection. Those of several doses share an `injectionId`. */
export function rowsOf({ state, injection, takenAt, doses, syringe }, newId) {
  const injectionId = doses.length > 1 ? (doses[0].edited?.injectionId ?? newId()) : null;
  // A new note, site or time must never change what came off a vial.
  const isAsDrawn = doses.every((dose) => dose.isSameDraw) && !injection.removedIds?.length;
  return doses.map((dose) => {
    const { draft, vial, reminder } = dose;
    const drawn = isAsDrawn ? savedColumns(dose) : drawColumns(dose);
    return {
      ...drawn,
      id: draft.id ?? newId(),
      takenAt,
      peptideId: draft.peptideId,
      amount: toExactText(exact(draft.amount)),
      unit: draft.unit,
      part: draft.part,
      vialId: vial?.id ?? null,
      siteId: injection.siteId ?? null,
      note: injection.note ?? '',
      // A reminder outlives its protocol.
      protocolId: state.protocols.get(reminder?.protocolId)?.id ?? draft.protocolId ?? null,
      syringeId: drawn.volumeMl && syringe !== syringeById(null) ? syringe.id : null,
      injectionId,
    };
  });
}
