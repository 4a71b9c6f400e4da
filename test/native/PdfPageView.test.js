import { render, screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { PdfPageView } from '../../src/native/PdfPageView';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, unlink: async () => {} },
}));

const PROPS = {
  path: '/documents/50% café.pdf',
  pageNumber: 7,
  width: 300,
  height: 400,
};

function getNativeView() {
  return screen.UNSAFE_getByType('RNPDFPdfView');
}

function sendNativeMessage(message) {
  getNativeView().props.onChange({ nativeEvent: { message } });
}

test('the native view gets the unchanged path and a single page', () => {
  render(<PdfPageView {...PROPS} />);

  expect(getNativeView().props).toMatchObject({
    path: PROPS.path,
    page: 7,
    singlePage: true,
  });
});

test('the page cannot be scaled beyond its fitted size', () => {
  render(<PdfPageView {...PROPS} />);

  expect(getNativeView().props).toMatchObject({ minScale: 1, maxScale: 1 });
});

test('the background has zero alpha but is not color 0, which Android ignores', () => {
  render(<PdfPageView {...PROPS} />);

  const { backgroundColor } = StyleSheet.flatten(getNativeView().props.style);
  expect(processColor(backgroundColor)).toBe(0x00ffffff);
});

test('a completed load calls onLoad', () => {
  const onLoad = jest.fn();
  render(<PdfPageView {...PROPS} onLoad={onLoad} />);

  sendNativeMessage('loadComplete|1|612|792');

  expect(onLoad).toHaveBeenCalledTimes(1);
});

test('a failed load calls onError', () => {
  const onError = jest.fn();
  render(<PdfPageView {...PROPS} onError={onError} />);

  sendNativeMessage('error|Load pdf failed.');

  expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed.'));
});

test('a new width loads the page again', () => {
  render(<PdfPageView {...PROPS} />);
  const firstInstance = screen.UNSAFE_getByType(Pdf).instance;

  screen.rerender(<PdfPageView {...PROPS} width={600} height={800} />);

  expect(screen.UNSAFE_getByType(Pdf).instance).not.toBe(firstInstance);
});
