import { palettes, tones, type ColorName } from '../colors';

function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['text', 'surface'],
  ['text', 'surfaceSelected'],
  ['onPrimary', 'primary'],
  ['onBrand', 'brand'],
  ['onBrandSecondary', 'brand'],
  ['onAccent', 'accent'],
  ['white', 'scanSuccess'],
  ['black', 'scanWarning'],
  ['white', 'scanDanger'],
  ...Object.values(tones).flatMap(({ foreground, container }): [ColorName, ColorName][] => [
    [foreground, container],
    [foreground, 'surface'],
    [foreground, 'background'],
  ]),
];

test.each(['light', 'dark'] as const)('text meets WCAG AA contrast in the %s palette', (scheme) => {
  const colors = palettes[scheme];

  const failingPairs = TEXT_PAIRS.filter(
    ([foreground, background]) => getContrastRatio(colors[foreground], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
