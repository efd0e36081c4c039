import { colors, tones } from './theme';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(tones))(
  'the %s tone has AA contrast',
  (_name, { foreground, background }) => {
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
  },
);

test.each([
  ['navy', 'orange'],
  ['orangeText', 'page'],
  ['secondaryText', 'page'],
  ['secondaryText', 'track'],
  ['secondaryText', 'border'],
  ['secondaryTextOnNavy', 'navy'],
  ['card', 'error'],
])('%s text on %s has AA contrast', (text, background) => {
  expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
});

test('the border of an input has AA contrast for a control', () => {
  expect(getContrast(colors.inputBorder, colors.card)).toBeGreaterThanOrEqual(3);
});
