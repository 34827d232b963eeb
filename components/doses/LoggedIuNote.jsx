import { IuNote } from '@/components/draw/IuNote';
import { syringeById } from '@/src/lib/draw/syringes';

const showsUnits = (log) => log.volumeMl && syringeById(log.syringeId).scale;

/** Heads a list of doses, if any of them shows IU beside syringe units. */
export function LoggedIuNote({ logs }) {
  const log = logs.find((each) => each.unit === 'IU' && showsUnits(each));
  return log ? <IuNote units={[log.unit]} syringe={syringeById(log.syringeId)} /> : null;
}
