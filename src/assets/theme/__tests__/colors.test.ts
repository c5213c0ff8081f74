import { BRAND_GRADIENT, DARK_THEME, LIGHT_THEME } from '../colors';

const TEXT_COLORS = [
  'accent',
  'error',
  'onSurface',
  'onSurfaceVariant',
  'orange',
  'success',
  'teal',
  'violet',
  'warning',
];

const parseChannels = (hex) =>
  hex.match(/\w\w/g).map((digits) => Number.parseInt(digits, 16) / 255);

function blendChannels(translucentHex, backgroundHex) {
  const [red, green, blue, alpha] = parseChannels(translucentHex);
  const background = parseChannels(backgroundHex);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + background[index] * (1 - alpha),
  );
}

/** WCAG 2 relative luminance. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.040_45 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(hex, backgroundChannels) {
  const luminances = [
    getLuminance(parseChannels(hex)),
    getLuminance(backgroundChannels),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', DARK_THEME],
  ['light', LIGHT_THEME],
])('the %s theme', (_name, { colors, tints }) => {
  describe.each(['background', 'surface'])('on %s', (ground) => {
    test.each(TEXT_COLORS)('%s text reaches 4.5:1', (name) => {
      expect(
        getContrast(colors[name], parseChannels(colors[ground])),
      ).toBeGreaterThanOrEqual(4.5);
    });

    test.each(TEXT_COLORS)('%s text reaches 4.5:1 on its own tint', (name) => {
      expect(
        getContrast(colors[name], blendChannels(tints[name], colors[ground])),
      ).toBeGreaterThanOrEqual(4.5);
    });

    test('an input border reaches 3:1', () => {
      expect(
        getContrast(colors.outline, parseChannels(colors[ground])),
      ).toBeGreaterThanOrEqual(3);
    });
  });

  test.each([colors.primary, BRAND_GRADIENT.start, BRAND_GRADIENT.end])(
    'onPrimary text reaches 4.5:1 on %s',
    (hex) => {
      expect(
        getContrast(colors.onPrimary, parseChannels(hex)),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
