import { format } from 'date-fns/format';
import { splitWords } from '../text/words';

const SMALL_TALK = [
  [
    /^(?:hello|hi|hey|hiya|howdy|greetings)(?: there| again| quillback| world)?$/,
    'Hello! Write me a question, and I will write back.',
  ],
  [
    /^good (morning|afternoon|evening|day)$/,
    'Good $1! What would you like to know?',
  ],
  [
    /^(?:(?:hello|hi|hey) )?(?:how are you(?: doing| today)?|how is it going|what is up)$/,
    'Very well, thank you. What would you like to know?',
  ],
  [
    /^(?:ok |okay |great |many )?(?:thanks?(?: you)?|thankyou|thx|cheers)(?: a lot| so much| very much)?$/,
    'You are welcome!',
  ],
  [
    /^(?:good ?bye|bye(?: bye)?|good ?night|see you(?: later| soon)?)$/,
    'Goodbye! Your page will be here.',
  ],
  [/^(?:ok|okay|got it|sorry)$/, 'All right. Write to me whenever you like.'],
  [
    /^(?:(?:who|what) are you|what is (?:your name|quillback))$/,
    'I am Quillback, a page that writes back. What you write stays on this device.',
  ],
  [
    /^(?:help(?: me)?|what (?:else )?(?:can|do) you (?:do|know)|what can i ask(?: you)?|how do you work)$/,
    'I can define words, do sums, convert units, and tell you the weather and your schedule for today. In a PDF, I can summarize a page, explain a passage and find answers on the page.',
  ],
];

const CLOCK_FORMATS = [
  [
    /^(?:what time is it|what is the time|(?:the|current) time|time now)(?: now| right now)?$/,
    'H:mm',
  ],
  [
    /^(?:what (?:day|date|month|year) is (?:it|today)|what is (?:the date|today(?:'?s date)?)|today'?s date|date today)(?: today)?$/,
    'EEEE, d MMMM yyyy',
  ],
];

/** Replies to a normalized greeting, thanks or question about the app, or returns null. */
export function answerSmallTalk(question) {
  const text = splitWords(question).join(' ');
  const match = SMALL_TALK.find(([pattern]) => pattern.test(text));
  return match ? text.replace(...match) : null;
}

/** Answers a normalized question for the time or date from the Date `now`, or returns null. */
export function answerClockQuestion(question, now) {
  const match = CLOCK_FORMATS.find(([pattern]) => pattern.test(question));
  return match ? `It is ${format(now, match[1])}.` : null;
}
