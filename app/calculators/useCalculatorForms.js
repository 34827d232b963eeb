import { useState } from 'react';
import { BLANK_FINDER } from '@/src/lib/calculators/forms/diluent';
import { BLANK_DRAW } from '@/src/lib/calculators/forms/draw';
import { BLANK_RECONSTITUTION } from '@/src/lib/calculators/forms/reconstitution';
import { BLANK_TOP_UP } from '@/src/lib/calculators/forms/top-up';

function useForm(initial) {
  const [form, replace] = useState(initial);
  return { form, replace, change: (changes) => replace((current) => ({ ...current, ...changes })) };
}

/** Everything typed, held above the calculators so that it survives a switch between them. */
export function useCalculatorForms() {
  return {
    reconstitution: useForm(BLANK_RECONSTITUTION),
    finder: useForm(BLANK_FINDER),
    topUp: useForm(BLANK_TOP_UP),
    draw: useForm(BLANK_DRAW),
    combined: useForm([BLANK_DRAW, BLANK_DRAW]),
  };
}
