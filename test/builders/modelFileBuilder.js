/** Returns a file for the fake picker. The fake runtime accepts `content` that starts with "GGUF". */
export function buildModelFile({ content = 'GGUF', ...overrides } = {}) {
  return {
    name: 'tiny-chat.gguf',
    bytes: new Uint8Array(Buffer.from(content)),
    ...overrides,
  };
}
