/** Maximum number of characters in an answer. */
export const MAX_ANSWER_LENGTH = 600;

/** Maximum number of characters in the summary of a page. */
export const MAX_SUMMARY_LENGTH = 1200;
