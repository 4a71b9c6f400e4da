import './support/nativeModules';
import { NativeModules } from 'react-native';
import { createClipboard } from '../../src/native/clipboard';

test('copied text reaches the system clipboard', async () => {
  await createClipboard().copyText('hello');

  expect(NativeModules.RNCClipboard.setString).toHaveBeenCalledWith('hello');
});
