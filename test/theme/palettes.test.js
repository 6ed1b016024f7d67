import { palettes } from '../../src/theme/palettes';

const TONES = ['primary', 'error', 'warning', 'success', 'info', 'neutral'];

// Each entry is a text colour followed by its fills, bottom layer first.
const TEXT_PAIRS = [
  ...['text', 'mutedText', ...TONES].flatMap(text => [
    [text, 'background'],
    [text, 'surface'],
  ]),
  ...[...TONES, 'discount'].map(tone => [tone, `${tone}Container`]),
  ['text', 'primaryContainer'],
  ['mutedText', 'primaryContainer'],
  ['onPrimary', 'primary'],
  ...['headerGradientStart', 'headerGradientEnd'].flatMap(gradient => [
    ['onHeader', gradient],
    ['onHeader', gradient, 'headerControl'],
    ['onHeader', gradient, 'headerTrack'],
  ]),
];

const parseColor = hex =>
  hex.match(/\w\w/g).map(channel => parseInt(channel, 16) / 255);

const blendColors = (bottom, [red, green, blue, alpha = 1]) =>
  [red, green, blue].map(
    (channel, index) => channel * alpha + bottom[index] * (1 - alpha),
  );

const getLuminance = color => {
  const [red, green, blue] = color.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (colors, [text, ...fills]) => {
  const fill = fills
    .map(token => parseColor(colors[token]))
    .reduce(blendColors);
  const luminances = [parseColor(colors[text]), fill].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each(Object.keys(palettes))('%s palette', role => {
  describe.each(['light', 'dark'])('%s', colorScheme => {
    const colors = palettes[role][colorScheme];

    test('every text pair has a contrast ratio of at least 4.5', () => {
      const lowContrastPairs = TEXT_PAIRS.filter(
        pair => getContrastRatio(colors, pair) < 4.5,
      );

      expect(lowContrastPairs).toEqual([]);
    });

    test('a field outline has a contrast ratio of at least 3', () => {
      expect(
        getContrastRatio(colors, ['fieldOutline', 'surface']),
      ).toBeGreaterThanOrEqual(3);
    });

    test('defines the same tokens as the default palette', () => {
      expect(Object.keys(colors).sort()).toEqual(
        Object.keys(palettes.buyer.light).sort(),
      );
    });
  });
});
