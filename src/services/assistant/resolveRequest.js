import { ServiceError } from '../errors';
import { normalizeQuestion } from './text/normalizeQuestion';

const PAGE =
  '(?:it|this|(?:(?:the|this) )?(?:page|text|section|chapter|paper|article|slide))';

const SUMMARY_PATTERN = new RegExp(
  `^(?:(?:summari[sz]e|sum up)(?: ${PAGE})?|explain ${PAGE}|what is ${PAGE} about|what does ${PAGE} (?:say|mean)|` +
    `(?:(?:what (?:is|are)|give me|write) )?(?:the |a )?(?:summary|gist|tl;?dr|(?:main|key) (?:ideas?|points?))(?: (?:of|on|in) ${PAGE})?)(?: for me)?$`,
);

/**
 * Returns `request`, as a summary request when it is a question such as
 * "summarize this page". Throws when the text that it is about is missing.
 */
export function resolveRequest(request) {
  const { questionText, passageText, pageText } = request;
  const asksForSummary =
    request.kind === 'question' &&
    typeof pageText === 'string' &&
    SUMMARY_PATTERN.test(normalizeQuestion(questionText));
  const kind = asksForSummary ? 'summary' : request.kind;

  if (kind === 'summary' && !pageText?.trim()) {
    throw new ServiceError('no-page-text', 'pageText is empty');
  }
  if (kind === 'passage' && !passageText?.trim()) {
    throw new ServiceError('no-page-text', 'passageText is empty');
  }
  return { ...request, kind };
}
