import { supplyOf } from '../supply';
import { drawSteps } from '../working';

/** What every calculator adds to its answer once it has a plan. */
export function drawAnswer(plan, price, earlierSteps) {
  const supply = plan && supplyOf(plan, price);
  return { plan, supply, steps: [...earlierSteps, ...(plan ? drawSteps(plan, supply) : [])] };
}
