import { useMemo, useState } from 'react';
import { BLANK_FINDER } from '@/src/lib/calculators/forms/diluent';
import { BLANK_DRAW } from '@/src/lib/calculators/forms/draw';
import {
  followDraw,
  followReconstitution,
  followTopUp,
} from '@/src/lib/calculators/forms/follow-vial';
import { BLANK_RECONSTITUTION, changedMix } from '@/src/lib/calculators/forms/reconstitution';
import { BLANK_TOP_UP } from '@/src/lib/calculators/forms/top-up';

const merged = (form, changes) => ({ ...form, ...changes });

/** `change` takes the fields to change, or a function from the form to them. */
function useForm(initial, apply = merged) {
  const [form, replace] = useState(initial);
  const edits = useMemo(
    () => ({
      replace,
      change: (changes) =>
        replace((current) =>
          apply(current, typeof changes === 'function' ? changes(current) : changes),
        ),
    }),
    [apply],
  );
  return { form, ...edits };
}

/**
 * Everything typed, held above the calculators so that it survives a switch between them. A form
 * that is tied to one of the saved `vials` follows it.
 */
export function useCalculatorForms(vials) {
  const forms = {
    reconstitution: useForm(BLANK_RECONSTITUTION, changedMix),
    finder: useForm(BLANK_FINDER),
    topUp: useForm(BLANK_TOP_UP),
    draw: useForm(BLANK_DRAW),
    combined: useForm([BLANK_DRAW, BLANK_DRAW]),
  };

  // Done while rendering, so that no frame pairs a changed vial with its old figures.
  const [seenVials, setSeenVials] = useState(vials);
  if (vials !== seenVials) {
    setSeenVials(vials);
    const following = (follow) => (form) => {
      const before = seenVials.find(form.vialId);
      return before ? follow(form, before, vials.withUsualDose(form.vialId)) : form;
    };
    forms.reconstitution.replace(following(followReconstitution));
    forms.topUp.replace(following(followTopUp));
    forms.draw.replace(following(followDraw));
    forms.combined.replace((draws) => draws.map(following(followDraw)));
  }
  return forms;
}
