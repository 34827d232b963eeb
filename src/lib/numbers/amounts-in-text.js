const AMOUNT = /((?:≈ )?\d[\d,.]* (?:mcg|mg|IU|mL|units?|kg|lb)(?:\/mL)?\b)/;

/** A text in pieces, of which every second is a figure with its unit: ['Take ', '2 mg', '.']. */
export const splitAtAmounts = (text) => text.split(AMOUNT);

export const isOneAmount = (text) => typeof text === 'string' && AMOUNT.exec(text)?.[0] === text;
