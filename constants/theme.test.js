import Color from 'colorjs.io';
import { palettes, swatches, wash } from './theme';

const TEXT_TONES = ['text', 'secondary', 'muted', 'primary', 'success', 'error', 'warning'];
const WASHED_TONES = ['primary', 'success', 'error', 'muted'];

function laidOver(top, ground) {
  const tint = new Color(top);
  return new Color(ground).mix(new Color('srgb', tint.coords), Number(tint.alpha), {
    space: 'srgb',
  });
}

/** Each text colour that the app sets on each ground, as `[name, text, ground]`. */
function textPairs(palette) {
  const pairsOn = (name, ground, tones) =>
    tones.map((tone) => [`${tone} on ${name}`, palette[tone], ground]);
  const onWashes = (ground) =>
    WASHED_TONES.flatMap((tone) =>
      pairsOn(`${tone} wash over ${ground}`, laidOver(wash(palette[tone]), palette[ground]), [
        'text',
        'secondary',
        ...(tone === 'primary' ? [tone] : []),
      ]),
    );
  return [
    ...['page', 'surface', 'inset'].flatMap((ground) =>
      pairsOn(ground, palette[ground], TEXT_TONES),
    ),
    ...['page', 'surface'].flatMap(onWashes),
    ...pairsOn('tint', palette.tint, ['primary']),
    ...['primary', 'error', 'success'].flatMap((fill) =>
      pairsOn(fill, palette[fill], ['onPrimary']),
    ),
    ...Object.entries(swatches).flatMap(([name, colour]) => pairsOn(name, colour, ['onSwatch'])),
  ];
}

test.each(['light', 'dark'])(
  'every text pair in the %s theme has a contrast of 4.5:1',
  (scheme) => {
    const faint = textPairs(palettes[scheme]).filter(
      ([, text, ground]) => Color.contrast(ground, text, 'WCAG21') < 4.5,
    );
    expect(faint.map(([name]) => name)).toEqual([]);
  },
);

test('both themes have the same colours by name', () => {
  expect(Object.keys(palettes.dark)).toEqual(Object.keys(palettes.light));
});
