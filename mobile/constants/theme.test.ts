import { PALETTES } from './theme';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const each = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

test.each(Object.entries(PALETTES))('the %s theme meets WCAG AA', (_, colors) => {
  const text = [
    ...each(
      [colors.heading, colors.body, colors.secondary, colors.action, colors.link, colors.danger],
      [colors.page, colors.card, colors.subtle],
    ),
    ...each([colors.onBrand, colors.onBrandMuted], [colors.header, ...colors.hero]),
    ...Object.values(colors.tones).map(({ ink, fill }) => [ink, fill]),
    [colors.onAction, colors.action],
    [colors.onDanger, colors.danger],
    [colors.onBrand, colors.avatar],
  ];
  expect(text.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  expect(each([colors.outline], [colors.page, colors.card]).filter((pair) => contrast(pair) < 3)).toEqual([]);
});
