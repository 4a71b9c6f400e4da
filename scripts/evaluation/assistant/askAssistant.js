import { createFakeSystemModel } from '../../../dev/fakes/createFakeSystemModel';
import { MAX_ANSWER_LENGTH } from '../../../src/constants/answerLengths';
import { createAssistant } from '../../../src/services/assistant/createAssistant';
import { nodeAssetReader } from '../../support/assetFiles';

export const assistant = createAssistant({
  assetReader: nodeAssetReader,
  systemModel: createFakeSystemModel('unavailable'),
});

/** Returns the text that Assistant.answer gives with no language model, or null when it abstains. */
export async function askAssistant(request) {
  try {
    const { text } = await assistant.answer({
      kind: 'question',
      pageText: null,
      maxLength: MAX_ANSWER_LENGTH,
      ...request,
    });
    return text;
  } catch (error) {
    if (error.code === 'assistant-unavailable') {
      return null;
    }
    throw error;
  }
}
