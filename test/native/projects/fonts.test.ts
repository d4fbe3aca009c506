import { openSync } from 'fontkit';
import { fonts, typography } from '../../../src/config/theme';

function openFont(family: string) {
  return openSync(`src/assets/fonts/${family}.ttf`);
}

it.each(Object.values(fonts))(
  'names the file of %s after its PostScript name',
  family => {
    expect(openFont(family).postscriptName).toBe(family);
  },
);

it.each(Object.entries(typography))(
  'gives %s text a lineHeight of at least ascent plus descent',
  (_variant, { fontFamily, fontSize, lineHeight }) => {
    const { ascent, descent, unitsPerEm } = openFont(fontFamily);

    expect(lineHeight).toBeGreaterThanOrEqual(
      (fontSize * (ascent + Math.abs(descent))) / unitsPerEm,
    );
  },
);
