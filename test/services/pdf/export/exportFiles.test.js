import { getExportFileName } from '../../../../src/services/pdf/export/exportFiles';

test.each([
  ['Cell Biology', 'Cell Biology'],
  ['Ch 3: 50% café #2 你好', 'Ch 3 50 café 2 你好'],
  ['../a\\b\n*c?', 'a b c'],
  ['...', 'Document'],
])('the title %j gives the base name %j', (title, expectedBaseName) => {
  expect(getExportFileName(title)).toBe(`${expectedBaseName} (annotated).pdf`);
});

test('a long title is cut between characters to fit 255 bytes', () => {
  const fileName = getExportFileName('🌿'.repeat(300));

  expect(fileName).toMatch(/^🌿+ \(annotated\)\.pdf$/u);
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
