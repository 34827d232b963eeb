import { memo } from 'react';
import { Segmented } from '@/components/ui/Segmented';

const MODES = [
  { value: 'doseToDraw', label: 'Dose to draw' },
  { value: 'drawToDose', label: 'Draw to dose' },
  { value: 'combined', label: 'Several vials' },
];

export const DrawModes = memo(function DrawModes({ mode, onMode }) {
  return <Segmented label="What to work out" options={MODES} value={mode} onChange={onMode} />;
});
