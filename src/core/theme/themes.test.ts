import { appThemes, avatarColors, gradients } from './themes';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.values(appThemes))('the $scheme theme', ({ colors }) => {
  it.each([
    'text',
    'textMuted',
    'accent',
    'danger',
    'warning',
    'success',
    'eventText',
    'businessText',
  ])('keeps %s readable on every surface', (token) => {
    const surfaces = [
      colors.background,
      colors.surface,
      colors.surfaceMuted,
      colors.surfaceElevated,
    ];

    expect(
      surfaces.filter((surface) => getContrast(colors[token], surface) < MIN_TEXT_CONTRAST),
    ).toEqual([]);
  });

  it('keeps white text readable on every solid fill', () => {
    const fills = [
      ...gradients.primary,
      ...avatarColors,
      colors.alertUrgent,
      colors.alertResolved,
      colors.event,
      colors.business,
    ];

    expect(fills.filter((fill) => getContrast(colors.onSolid, fill) < MIN_TEXT_CONTRAST)).toEqual(
      [],
    );
  });
});
