import * as fc from 'fast-check';
import { createGaugeDrawing } from '../../../src/features/gauges/drawing/gauge-drawing';
import { createGaugeTheme } from '../../../src/features/gauges/drawing/gauge-theme';
import {
  createGlyphFont,
  measureTextEms
} from '../../../src/features/gauges/drawing/glyph-font';
import { layOutValue } from '../../../src/features/gauges/drawing/value-layout';
import { getGaugeHeight } from '../../../src/features/gauges/gauge-geometry';
import { GAUGE_STYLES } from '../../../src/lib/gauge-style';
import { PALETTES } from '../../../src/theme/palette';
import { createPidDefinition } from '../../support/pid-factory';
import { loadFont, readFontFile } from './font-files';

const DIGITS = '0123456789';
const NARROWEST_CARD_WIDTH = 140;
const theme = createGaugeTheme(
  PALETTES.dark,
  loadFont('700Bold'),
  loadFont('400Regular')
);

/** Shapes the digits with the OpenType feature that selects tabular numerals. */
function shapeTabularDigits(weight) {
  const { FontMgr, ParagraphBuilder, ParagraphStyle } = global.CanvasKit;
  const fontManager = FontMgr.FromData(readFontFile(weight).buffer);
  const textStyle = {
    fontFamilies: [fontManager.getFamilyName(0)],
    fontFeatures: [{ name: 'tnum', value: 1 }]
  };
  const builder = ParagraphBuilder.Make(
    new ParagraphStyle({ textStyle }),
    fontManager
  );

  builder.addText(DIGITS);
  const paragraph = builder.build();
  paragraph.layout(1000);

  return [...paragraph.getShapedLines()[0].runs[0].glyphs];
}

function createDrawing(style, channelOverrides = {}) {
  const width = NARROWEST_CARD_WIDTH;
  const frame = { x: 0, y: 0, width, height: getGaugeHeight(style, width, 1) };
  const channel = createPidDefinition(channelOverrides);

  return createGaugeDrawing(
    { channel, style, frame, readingIndex: 0, fault: null },
    theme,
    1
  );
}

function measureValue(drawing, reading) {
  const layout = layOutValue(drawing, reading, theme.numeralFont);
  const width =
    measureTextEms(theme.numeralFont, layout.text) * layout.fontSize;

  return { ...layout, right: layout.x + width };
}

describe('createGlyphFont', () => {
  it.each(['700Bold', '400Regular'])(
    'maps each digit to its tabular glyph in %s',
    weight => {
      const { glyphs } = createGlyphFont(loadFont(weight));

      expect([...DIGITS].map(digit => glyphs[digit].id)).toEqual(
        shapeTabularDigits(weight)
      );
    }
  );
});

describe.each(GAUGE_STYLES)('layOutValue on a %s gauge', style => {
  it('keeps the last digit and the size fixed between min and max', () => {
    const drawing = createDrawing(style, { decimalPlaces: 1 });
    const [first, ...others] = [-12.5, -0.1, 1.1, 88.8, 140].map(value =>
      measureValue(drawing, { value, min: -12.5, max: 140 })
    );

    for (const { right, fontSize } of others) {
      expect([right, fontSize]).toEqual([
        expect.closeTo(first.right),
        first.fontSize
      ]);
    }
  });

  it('keeps seven digits legible on the narrowest card', () => {
    const reading = { value: 1_234_567, min: 0, max: 1_234_567 };

    expect(
      measureValue(createDrawing(style), reading).fontSize
    ).toBeGreaterThan(16);
  });

  it('keeps any value inside its area', () => {
    const readings = fc.array(
      fc.double({ noNaN: true, noDefaultInfinity: true }),
      { minLength: 3, maxLength: 3 }
    );

    fc.assert(
      fc.property(
        readings,
        fc.constantFrom('', '°', 'mg/stk'),
        fc.nat(6),
        (numbers, unit, decimalPlaces) => {
          const [min, value, max] = numbers.sort(
            (first, second) => first - second
          );
          const drawing = createDrawing(style, { unit, decimalPlaces });
          const { x, right } = measureValue(drawing, { value, min, max });

          expect(x).toBeGreaterThan(drawing.geometry.value.left - 0.01);
          expect(right + drawing.unitWidth).toBeLessThan(
            drawing.geometry.value.right + 0.01
          );
        }
      ),
      { seed: 1 }
    );
  });

  it('gives a dash for an unread value, not the last one', () => {
    expect(
      measureValue(createDrawing(style, { unit: '°' }), {
        value: NaN,
        min: 1,
        max: 2
      }).text
    ).toBe('—');
  });
});
