import { isPlanned } from '../schedule/days';
import { activeProtocols, doseOn } from '../schedule/protocols';
import { mixOf } from './mix';
import { lastOpened } from './next-vial';

/**
 * The protocols that share a syringe with a peptide's, each with the vial that it last used. They
 * matter to stock only where there is a dead space to share, so without one there are none.
 */
export function syringePartners(state, peptideId) {
  const sharing = activeProtocols(state).filter(({ sharedSyringe }) => sharedSyringe);
  const own = sharing.filter((protocol) => protocol.peptideId === peptideId);
  const all = sharing
    .filter(({ sharedSyringe }) => own.some((each) => each.sharedSyringe === sharedSyringe))
    .map((protocol) => ({ protocol, vial: lastOpened(state, protocol.peptideId) }))
    .filter(({ vial }) => vial);
  if (!all.some(({ vial }) => vial.deadSpaceMl)) return [];
  return all
    .filter(({ protocol }) => !own.includes(protocol))
    .map(({ protocol, vial }) => ({
      protocol,
      vial,
      mix: mixOf(vial, state.peptides.get(vial.peptideId)),
    }));
}

/** What those `partners` draw into the same syringe as a reminder's dose, each as {dose, mix}. */
export const drawnBeside = ({ protocols }, partners, reminder) =>
  partners
    .filter(
      ({ protocol }) =>
        protocol.sharedSyringe === protocols.get(reminder.protocolId)?.sharedSyringe &&
        isPlanned(protocol, reminder),
    )
    .map(({ protocol, mix }) => ({ dose: doseOn(protocol, reminder.date), mix }));
