import { scheduled } from '@/test/scheduled';
import { drawSourceOf } from './draw-source';
import { editValues } from './form-values';
import { previewOf } from './preview';

async function previewWith(changes) {
  const { tracker, id } = await scheduled('2027-01-06 07:00');
  const { state, clock } = tracker;
  const values = { ...editValues(state, state.protocols.get(id)), ...changes };
  const source = drawSourceOf(state, values.peptideId, clock.now);
  return previewOf(state, { id, values, source }, clock.now);
}

test('the editor shows the next three doses of what is typed', async () => {
  const { next } = await previewWith({ times: [{ time: '9:30 pm' }] });
  expect(next).toEqual([
    'Today at 21:30 · 250 mcg',
    'Tomorrow at 21:30 · 250 mcg',
    'Fri 8 Jan at 21:30 · 250 mcg',
  ]);
});

test('it shows none for a peptide that has been removed', async () => {
  expect((await previewWith({ peptideId: 'removed' })).next).toBeNull();
});
