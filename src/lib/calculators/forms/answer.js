import { supplyOf } from '../supply';
import { drawSteps } from '../working';

/** What every calculator adds to its answer. The working is only written when it is opened. */
export function drawAnswer(plan, price, listEarlierSteps) {
  const supply = plan && supplyOf(plan, price);
  const listSteps = () => [...listEarlierSteps(), ...(plan ? drawSteps(plan, supply) : [])];
  return { plan, supply, listSteps };
}
