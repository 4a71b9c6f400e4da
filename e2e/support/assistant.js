import { tapButton } from './app';

export async function openAssistantScreen(page) {
  await tapButton(page, 'Settings');
  await page.getByRole('button', { name: /^Assistant/ }).click();
}

/** Taps `buttonName` and picks a file. The preview runs any file whose `content` starts with "GGUF". */
export async function pickModelFile(
  page,
  { name, content = 'GGUF', buttonName = 'Choose a model file' },
) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
