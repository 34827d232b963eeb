import { isPartUsed, wholeDoses } from '../draw/amounts';

/** What a vial yields at this dose: when `full`, from what is `left`, and the price of a dose. */
export function supplyOf({ mix, cost }, price = null) {
  const full = mix.total ? wholeDoses(mix.total, cost) : null;

  return {
    price,
    full,
    left: isPartUsed(mix) ? wholeDoses(mix.left, cost) : null,
    // What is left over is paid for too, so the price is spread over whole doses only.
    pricePerDose: price && full?.count.gt(0) ? price.div(full.count) : null,
  };
}
