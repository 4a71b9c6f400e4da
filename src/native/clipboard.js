async function copyText(text) {
  const Clipboard = require('@react-native-clipboard/clipboard').default;
  Clipboard.setString(text);
}

export function createClipboard() {
  return { copyText };
}
