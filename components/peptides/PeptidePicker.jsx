import { useRef, useState } from 'react';
import { Field } from '@/components/ui/Field';
import { PickerBox } from '@/components/ui/Select';
import { Sheet } from '@/components/ui/Sheet';
import { useData } from '@/context/data';
import { AboutPeptide } from './AboutPeptide';
import { PeptideForm } from './PeptideForm';
import { PeptideSearch } from './PeptideSearch';

/**
 * Picks one of the user's peptides, a bundled one or a new custom one. `value` is its id, and
 * `dosePart` the part of it that the form's dose is of, if any. `onChange` is given null if the user
 * removes the custom peptide that was chosen. A `bare` picker shows no label above it.
 */
export function PeptidePicker({ value, onChange, error, withAbout, dosePart, startsOpen, bare }) {
  const peptide = useData((state) => state.peptides.get(value));
  const [open, setOpen] = useState(Boolean(startsOpen));
  const [editing, setEditing] = useState(null);
  const editor = useRef(null);

  async function close() {
    if (!editing) setOpen(false);
    else if (await editor.current.mayLeave()) setEditing(null);
  }

  function pick(peptideId) {
    setOpen(false);
    setEditing(null);
    if (peptideId !== value) onChange(peptideId);
  }

  // Editing a peptide does not choose it, so the form behind stays as it was.
  const afterSaving = (peptideId) => (editing.id ? setEditing(null) : pick(peptideId));

  function afterRemoving() {
    // The sheet would cover the toast that offers Undo.
    setOpen(false);
    setEditing(null);
    if (editing.id === value) onChange(null);
  }

  return (
    <Field label={bare ? null : 'Peptide'} error={error}>
      <PickerBox
        label="Peptide"
        text={peptide?.name}
        placeholder="Choose"
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      {withAbout && peptide?.libraryEntryId ? <AboutPeptide peptide={peptide} /> : null}
      {open ? (
        <Sheet title={editing ? 'Custom peptide' : 'Choose a peptide'} onClose={close}>
          {editing ? (
            <PeptideForm
              ref={editor}
              peptide={editing}
              hasUnsavedDose={editing.id === value && dosePart != null}
              onSaved={afterSaving}
              onRemoved={afterRemoving}
            />
          ) : (
            <PeptideSearch onPick={pick} onEdit={setEditing} />
          )}
        </Sheet>
      ) : null}
    </Field>
  );
}
