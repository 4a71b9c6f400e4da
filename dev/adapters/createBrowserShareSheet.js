/** Shares a file by downloading it. */
export function createBrowserShareSheet(fileSystem) {
  async function sharePdf(path) {
    const byteLength = await fileSystem.getFileSize(path);
    const bytes = await fileSystem.readFileRange(path, 0, byteLength);
    const link = Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' })),
      download: path.split('/').at(-1),
    });
    link.click();
    URL.revokeObjectURL(link.href);
  }

  return { sharePdf };
}
