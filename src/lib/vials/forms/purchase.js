import { number, object } from 'yup';
import { dayInput, numberInput, textInput } from '../../forms/inputs';
import { MAX_NAME_LENGTH } from '../../limits';
import { FIELDS } from '../../numbers/fields';
import { entryOf } from '../../numbers/read';

export const MOST_VIALS = 500;

const COUNT_RANGE = `Give a number from 1 to ${MOST_VIALS}.`;

/** What is known of a purchase. Restock asks for these alone, and Add vial for these and more. */
export const PURCHASE_INPUTS = {
  count: number().required(COUNT_RANGE).min(1, COUNT_RANGE).max(MOST_VIALS, COUNT_RANGE),
  printedExpiry: dayInput('The expiry', { optional: true }),
  source: textInput('The source', MAX_NAME_LENGTH),
  lot: textInput('The lot', MAX_NAME_LENGTH),
  price: numberInput(FIELDS.price, { optional: true }),
};

export const restockSchema = object(PURCHASE_INPUTS);

export const purchaseValues = (vial) => ({
  count: 1,
  printedExpiry: vial?.printedExpiry ?? '',
  source: vial?.source ?? '',
  lot: vial?.lot ?? '',
  price: entryOf(vial?.price),
});

/** The source and price are offered again. A lot and an expiry belong to one purchase. */
export const restockValues = ({ source, price }) => purchaseValues({ source, price });

export const purchaseInput = ({ count, printedExpiry, source, lot, price }) => ({
  count,
  printedExpiry: printedExpiry || null,
  source,
  lot,
  price: price.value,
});
