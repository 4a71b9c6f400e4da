import { tapButton } from './app';

/** Returns the handwritten answers and dictations on the page that contain `text`. */
export function getAnswerInk(page, text) {
  return page.getByRole('note', { name: text });
}

export async function typeQuestion(page, questionText) {
  await tapButton(page, 'Type a question');
  await page.getByRole('textbox', { name: 'Your question' }).fill(questionText);
  await tapButton(page.getByRole('dialog'), 'Ask');
}

/** Waits until an answer that contains `text` has been written to its end. */
export async function waitForAnswer(page, text) {
  await getAnswerInk(page, text).last().waitFor();
  await page
    .getByRole('button', { name: 'Finish' })
    .waitFor({ state: 'hidden' });
}
