import { render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { palettes } from '@/constants/palettes';
import { PaletteContext } from '@/context/palette';
import { Text } from './Text';

afterEach(() => jest.restoreAllMocks());

test.each([
  [1, 'Draw ≈\u00A07.5\u00A0units for 250\u00A0mcg'],
  [2, 'Draw ≈ 7.5 units for 250 mcg'],
])(
  'at a text scale of %s, amounts are kept whole only where they will fit',
  async (scale, shown) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(scale);
    await render(
      <PaletteContext value={palettes.light}>
        <Text>Draw ≈ 7.5 units for {'250 mcg'}</Text>
      </PaletteContext>,
    );
    expect(screen.getByText('Draw ≈ 7.5 units for 250 mcg').children.join('')).toBe(shown);
  },
);
