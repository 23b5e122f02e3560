import {describe, expect, it} from 'vitest';

import {measureText} from './drawText.js';
import {layOutName, NAME_WIDTH} from './layOutName.js';
import {TYPEFACES} from './typefaces.js';

describe('layOutName', () => {
  it('keeps a short name on one line', () => {
    const [heading] = layOutName('The Office', TYPEFACES.serif);

    expect(heading.lines).toEqual(['The Office']);
  });

  it('wraps a long name into balanced lines', () => {
    const [heading] = layOutName('O Auto da Compadecida', TYPEFACES.smallCaps);

    expect(heading.lines).toEqual(['O Auto da', 'Compadecida']);
  });

  it('scales a long word down to the available width', () => {
    const [{fontSize}] = layOutName('Interestelar', TYPEFACES.wide);

    const width = measureText('Interestelar', TYPEFACES.wide.font) * fontSize;
    expect(width).toBeCloseTo(NAME_WIDTH);
  });

  it('sets the text after a colon as a smaller subtitle', () => {
    const [heading, subtitle] = layOutName(
      'O Senhor dos Anéis: A Sociedade do Anel',
      TYPEFACES.smallCaps,
    );

    expect(subtitle?.lines).toEqual(['A SOCIEDADE DO ANEL']);
    expect(subtitle?.fontSize).toBeLessThan(heading.fontSize);
  });
});
