export function formatFileSize(byteLength) {
  const megabytes = Math.max(1, Math.round(byteLength / 1e6));
  return megabytes < 1000
    ? `${megabytes} MB`
    : `${Number((megabytes / 1000).toFixed(1))} GB`;
}

/** `recommendedByteLength` is null until the device's memory is known. */
export function getSizeAdvice(recommendedByteLength) {
  return recommendedByteLength
    ? `One of up to ${formatFileSize(recommendedByteLength)} suits this device.`
    : 'A small one works best.';
}

/** Returns the title and message that tell the user why a model file was not added. */
export function getImportErrorText(error, sizeAdvice) {
  switch (error.code) {
    case 'not-gguf':
      return {
        title: 'That isn’t a model file',
        message:
          'Choose a language model in the GGUF format. Its name ends in .gguf.',
      };
    case 'not-chat-model':
      return {
        title: 'That model can’t answer questions',
        message:
          'Choose one that is made for chat. Its name often has “instruct” or “chat” in it.',
      };
    case 'load-failed':
      return {
        title: 'That model won’t run here',
        message:
          'The file may be incomplete, or of a kind that this device can’t run. Download it again, or try another.',
      };
    case 'too-large':
      return {
        title: 'That model is too large',
        message: `It needs more memory than this device can spare. ${sizeAdvice}`,
      };
    case 'no-space':
      return {
        title: 'Not enough space',
        message:
          'Quillback keeps its own copy of the model. Free up some storage, then try again.',
      };
    default:
      return {
        title: 'That file couldn’t be read',
        message:
          'Check that it has finished downloading to this device, then try again.',
      };
  }
}
