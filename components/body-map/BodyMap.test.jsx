import { fireEvent, render, screen } from '@testing-library/react-native';
import sites from '@/src/data/sites.json';
import { BodyMap } from './BodyMap';

const UNUSED = { recency: 'unused', daysAgo: null, description: 'never used' };
const zones = {
  ...Object.fromEntries(sites.map(({ id }) => [id, UNUSED])),
  'abd-L-upper': { recency: 'recent', daysAgo: 1, description: 'used yesterday' },
};

it('names each zone with its last use, and reports a press', () => {
  const onSelect = jest.fn();
  render(<BodyMap zones={zones} onSelect={onSelect} />);
  fireEvent.press(screen.getByRole('button', { name: 'Left upper abdomen, used yesterday' }));
  expect(onSelect).toHaveBeenCalledWith('abd-L-upper');
});

it('tells a screen reader which zones are selected and suggested', () => {
  render(<BodyMap zones={zones} selectedId="thigh-L" suggestedId="thigh-R" />);
  expect(screen.getByLabelText('Left thigh, never used, selected')).toBeOnTheScreen();
  expect(screen.getByLabelText('Right thigh, never used, suggested')).toBeOnTheScreen();
});

it('opens on the suggested side, turns by hand, and follows a new selection', () => {
  render(<BodyMap zones={zones} suggestedId="arm-L" />);
  expect(screen.getByTestId('site-arm-L')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'Front' }));
  expect(screen.queryByTestId('site-arm-L')).toBeNull();

  screen.rerender(<BodyMap zones={zones} suggestedId="arm-L" selectedId="glute-R" />);
  expect(screen.getByTestId('site-glute-R')).toBeOnTheScreen();
});
