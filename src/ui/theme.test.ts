import { ROLES } from '../domain/roles';
import { THEME } from './theme';

/** Relative luminance, as WCAG 2 defines it. */
function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const INKS = ['text', 'muted', 'accent', 'problem'];
const GROUNDS = ['background', 'surface', 'inset', 'accentSoft', 'problemSoft'];
const TEXT_PAIRS = [
  ...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
  ['onAccent', 'accent'],
];

describe.each(Object.values(THEME))('the $scheme theme', ({ colors, roles }) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of 7', (ink, ground) => {
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(7);
  });

  test.each(['background', 'surface'])(
    'the edge of a control has a contrast of 3 on %s',
    (ground) => {
      expect(contrast(colors.outline, colors[ground])).toBeGreaterThanOrEqual(3);
    },
  );

  describe.each(ROLES)('%s', (role) => {
    const { ink, soft, solid } = roles[role];

    test.each([soft, colors.surface, colors.background])(
      'its word has a contrast of 7 on %s',
      (ground) => {
        expect(contrast(ink, ground)).toBeGreaterThanOrEqual(7);
      },
    );

    test.each(['text', 'muted'])('%s has a contrast of 7 on its tint', (name) => {
      expect(contrast(colors[name], soft)).toBeGreaterThanOrEqual(7);
    });

    test('its bar has a contrast of 3 on a card', () => {
      expect(contrast(solid, colors.surface)).toBeGreaterThanOrEqual(3);
    });
  });
});
