import { wholeDoses, withdrawal } from '../draw/amounts';
import { writeDose } from '../draw/describe-dose';
import { usualDose } from '../schedule/usual-dose';
import { writeDerived, writeTyped } from '../numbers/write';
import { dosesAhead } from '../schedule/agenda';
import { activeProtocols, doseOf } from '../schedule/protocols';
import { addDays, dayOf } from '../time/days';
import { writeNearDay } from '../time/write';
import { factLine } from '../words';
import { mixOf } from './mix';
import { isExpired, vialsInUse } from './stock';

/** How many of the user's usual dose a vial still gives, as {count, dose}; null if unknown. */
export function dosesLeft(state, vial) {
  const dose = usualDose(state, vial.peptideId);
  const mix = mixOf(vial, state.peptides.get(vial.peptideId));
  const taken = dose && withdrawal(dose, mix);
  return taken ? { count: wholeDoses(mix.left, taken.cost).count, dose } : null;
}

const FORECAST_DAYS = 365;

/** A peptide's scheduled doses as {dose, date}, soonest first. An overdue one counts as today's. */
function* scheduledDoses(state, peptideId, now) {
  const today = dayOf(now);
  for (const { protocolId, date } of dosesAhead(state, now, FORECAST_DAYS)) {
    const protocol = state.protocols.get(protocolId);
    if (protocol?.peptideId !== peptideId) continue;
    yield { dose: doseOf(protocol), date: date < today ? today : date };
  }
}

/** How each usable vial of a peptide ends if they are used in turn: {runsOutOn} or {left}, by id. */
function forecast(state, peptideId, now) {
  const doses = scheduledDoses(state, peptideId, now);
  let next = doses.next().value;

  function drain(vial) {
    const mix = mixOf(vial, state.peptides.get(peptideId));
    let { left } = mix;
    let lastDay = dayOf(now);
    while (next && next.date <= (vial.expiresAt ?? next.date)) {
      const cost = withdrawal(next.dose, mix)?.cost;
      if (!cost) return {};
      if (cost.gt(left)) return { runsOutOn: lastDay };
      [left, lastDay] = [left.sub(cost), next.date];
      next = doses.next().value;
    }
    if (left.equals(0)) return { runsOutOn: lastDay };
    const lastsToExpiry = vial.expiresAt && vial.expiresAt <= addDays(dayOf(now), FORECAST_DAYS);
    return lastsToExpiry ? { left } : {};
  }

  const usable = vialsInUse(state, peptideId).filter((vial) => !isExpired(vial, now));
  return new Map(usable.map((vial) => [vial.id, drain(vial)]));
}

function writeForecast(state, vial, now) {
  if (!activeProtocols(state).some(({ peptideId }) => peptideId === vial.peptideId)) return null;
  const { runsOutOn, left } = forecast(state, vial.peptideId, now).get(vial.id) ?? {};
  if (runsOutOn) return `runs out ${writeNearDay(runsOutOn, now)}`;
  return left && `${writeDerived(left, vial.unit)} left when it expires`;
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
