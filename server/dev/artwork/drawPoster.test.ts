import {describe, expect, it} from 'vitest';

import {loadSampleCatalog} from '../sample-catalog/loadSampleCatalog.js';
import {drawPoster} from './drawPoster.js';

const {titles} = await loadSampleCatalog();

describe('drawPoster', () => {
  it.each(titles)('draws the sample title $id', title => {
    expect(() => drawPoster(title)).not.toThrow();
  });
});
