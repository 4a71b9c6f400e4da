import { getSharpWidth } from '../../../../src/screens/Document/pdfPane/rasterSize';

const OPTIONS = {
  pageSize: { width: 600, height: 800 },
  fitWidth: 300,
  pixelRatio: 2,
  maxPixelCount: 12e6,
};

test('an unzoomed page needs no sharper raster', () => {
  expect(getSharpWidth({ ...OPTIONS, zoom: 1 })).toBeNull();
});

test('the raster is sized for the next whole zoom', () => {
  expect(getSharpWidth({ ...OPTIONS, zoom: 2.2 })).toBe(900);
});

test('the raster stays within maxPixelCount', () => {
  expect(getSharpWidth({ ...OPTIONS, zoom: 5, maxPixelCount: 3e6 })).toBe(750);
});
