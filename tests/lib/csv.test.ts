import * as fc from 'fast-check';
import {
  createCsvDecoder,
  createCsvNumberParser,
  escapeCsvText,
  findCsvHeader,
  unescapeCsvText
} from '../../src/lib/csv';

const isTimeHeader = cells => cells.length > 1 && cells[0] === 'Time';

describe('createCsvDecoder', () => {
  it('joins a character that is split across two chunks', () => {
    const decodeChunk = createCsvDecoder('log.csv');

    expect(
      decodeChunk(Uint8Array.of(0xc2), false) +
        decodeChunk(Uint8Array.of(0xb0), true)
    ).toBe('°');
  });

  it('refuses Windows-1252 text', () => {
    expect(() =>
      createCsvDecoder('list.csv')(Uint8Array.of(0xb0, 0x43), true)
    ).toThrow('not UTF-8');
  });

  it('names a workbook as the cause', () => {
    expect(() =>
      createCsvDecoder('list.xlsx')(Uint8Array.of(0x50, 0x4b, 0xff), true)
    ).toThrow('This is a workbook');
  });
});

describe('findCsvHeader', () => {
  it.each([',', ';', '\t'])(
    'finds a header below a title with delimiter %j',
    delimiter => {
      const text = [
        'My log',
        '',
        `Time${delimiter} Boost (bar)`,
        `0${delimiter}1`
      ].join('\r\n');
      const header = findCsvHeader(text, isTimeHeader);

      expect(header).toMatchObject({
        delimiter,
        cells: ['Time', 'Boost (bar)']
      });
      expect(text.slice(header.bodyOffset)).toBe(`0${delimiter}1`);
    }
  );

  it('returns null when no row is a header', () => {
    expect(findCsvHeader('a,b\n1,2', isTimeHeader)).toBeNull();
  });
});

describe('createCsvNumberParser', () => {
  it('reads a decimal comma', () => {
    expect(createCsvNumberParser(';').parseNumber('0,25', 2)).toBe(0.25);
  });

  it.each([
    [',', ['1.125'], '.'],
    [';', ['1,125'], ','],
    [',', ['1,125', '0,5'], ','],
    [';', ['1.125', '0.001'], '.'],
    [',', ['1,125'], null],
    [';', ['1.125'], null]
  ])(
    'with delimiter %j, %j gives the decimal mark %j',
    (delimiter, cells, expected) => {
      const parser = createCsvNumberParser(delimiter);
      cells.forEach(cell => parser.parseNumber(cell, 2));

      expect(parser.getDecimalMark()).toBe(expected);
    }
  );

  it('refuses a file with two decimal marks', () => {
    const { parseNumber } = createCsvNumberParser(',');
    parseNumber('0.25', 2);

    expect(() => parseNumber('1,234', 3)).toThrow(
      'Line 2 has “0.25” and line 3 has “1,234”'
    );
  });
});

describe('escapeCsvText', () => {
  it.each(['=A1', '+A1', '-A1', '@A1'])('keeps %s as text', text => {
    expect(escapeCsvText(text)).toBe(`'${text}`);
  });

  it('is reversed by unescapeCsvText', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(..."'=+-@a ") });

    fc.assert(
      fc.property(textArbitrary, text => {
        expect(unescapeCsvText(escapeCsvText(text))).toBe(text);
      }),
      { seed: 1 }
    );
  });
});
