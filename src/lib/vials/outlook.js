import { wholeDoses, withdrawal } from '../doses/amounts';
import { writeDose } from '../doses/describe';
import { usualDose } from '../doses/history';
import { writeDerived, writeTyped } from '../numbers/write';
import { activeProtocols, doseOf, dosesAhead } from '../schedule/agenda';
import { dayOf } from '../time/days';
import { writeNearDay } from '../time/write';
import { factLine } from '../words';
import { mixOf } from './mix';
import { defaultVial } from './stock';

/** How many of the user's usual dose a vial still gives, as {count, dose}; null if unknown. */
export function dosesLeft(state, vial) {
  const dose = usualDose(state, vial.peptideId);
  const mix = mixOf(vial, state.peptides.get(vial.peptideId));
  const taken = dose && withdrawal(dose, mix);
  return taken ? { count: wholeDoses(mix.left, taken.cost).count, dose } : null;
}

const FORECAST_DAYS = 365;

/** The day that the schedules empty a vial, or what they leave in it when it expires. */
function writeForecast(state, vial, now) {
  if (!activeProtocols(state).some(({ peptideId }) => peptideId === vial.peptideId)) return null;
  if (defaultVial(state, vial.peptideId, now).vial !== vial) return null;
  const mix = mixOf(vial, state.peptides.get(vial.peptideId));
  let { left } = mix;
  let lastDay = dayOf(now);
  for (const { protocolId, date } of dosesAhead(state, now, FORECAST_DAYS)) {
    const protocol = state.protocols.get(protocolId);
    const cost = protocol.peptideId === vial.peptideId && withdrawal(doseOf(protocol), mix)?.cost;
    if (!cost) continue;
    if (cost.gt(left)) return `runs out ${writeNearDay(lastDay, now)}`;
    if (date > (vial.expiresAt ?? date))
      return `${writeDerived(left, vial.unit)} left when it expires`;
    [left, lastDay] = [left.sub(cost), date];
  }
  return null;
}

/** "3 doses left at 250 mcg · runs out Fri 8 Jan", for a vial in use. */
export function writeOutlook(state, vial, now) {
  const doses = vial.state === 'in_use' && dosesLeft(state, vial);
  if (!doses) return null;
  const dose = writeDose(doses.dose, state.peptides.get(vial.peptideId));
  return factLine(
    `${writeTyped(doses.count, 'doses')} left at ${dose}`,
    writeForecast(state, vial, now),
  );
}
