import { buildLoopPoints } from '../test/builders/markBuilder';
import { openApp, tapButton } from './support/app';
import { openAssistantScreen, pickModelFile } from './support/assistant';
import { expect, test } from './support/fixtures';
import { drawStroke, mapPagePoints, writeText } from './support/ink';
import { getAnswerInk, typeQuestion, waitForAnswer } from './support/questions';
import {
  openSampleDocument,
  SAMPLE_PASSAGE_BOX,
} from './support/sampleDocument';

const FORECAST_URL = 'https://api.open-meteo.com/v1/forecast';

async function askInEveryWay(page) {
  await writeText(page, 'capital of France');
  await waitForAnswer(page, 'Paris');
  await typeQuestion(page, 'weather today?');
  await waitForAnswer(page, '21°C');
  await typeQuestion(page, 'my schedule today');
  await waitForAnswer(page, 'Study group');
  await tapButton(page, 'Dictate');
  await waitForAnswer(page, '96');
}

async function transcribeWord(page) {
  await tapButton(page, 'Add tablet page');
  await tapButton(page, 'Transcribe');
  await writeText(page, 'hello');
  await tapButton(page, 'Done');
  await page.getByText('Copied').waitFor();
  await tapButton(page, 'Transcribe');
}

async function placePageOnTable(page) {
  await tapButton(page, 'Table mode');
  await tapButton(page, 'Place the page');
  await tapButton(page, 'Show flat');
}

async function addModelFile(page) {
  await openAssistantScreen(page);
  await pickModelFile(page, { name: 'model.gguf' });
  await page.getByText('Your model is ready').waitFor();
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
}

async function studyAndExportDocument(page) {
  await openSampleDocument(page);
  await drawStroke(
    page,
    await mapPagePoints(page, buildLoopPoints(SAMPLE_PASSAGE_BOX), 'pdf'),
  );
  for (const buttonName of ['Explain', 'Summarize']) {
    const answerCount = await getAnswerInk(page).count();
    await tapButton(page, buttonName);
    await getAnswerInk(page).nth(answerCount).waitFor();
    await waitForAnswer(page);
  }
  await tapButton(page, 'Search');
  await page.getByRole('searchbox').fill('light');
  await page.getByText(/\d+ matches/i).waitFor();
  await tapButton(page, 'Close');
  await tapButton(page, 'Export');
  await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Export and share'),
  ]);
}

test('through every feature, only the weather request leaves, with rounded coordinates', async ({
  page,
  context,
  baseURL,
}) => {
  test.slow();
  const requests = [];
  context.on('request', request => requests.push(request));
  await page.route(`${FORECAST_URL}?*`, route =>
    route.fulfill({
      json: { current: { temperature_2m: 21, weather_code: 0 } },
    }),
  );
  await openApp(page, { events: 'sample', speech: 'what is 12 times 8' });

  await askInEveryWay(page);
  await transcribeWord(page);
  await placePageOnTable(page);
  await addModelFile(page);
  await studyAndExportDocument(page);

  const outgoingRequests = requests
    .filter(request => new URL(request.url()).origin !== baseURL)
    .map(request => ({ url: request.url(), body: request.postData() }));
  expect(outgoingRequests).toEqual([
    {
      url: `${FORECAST_URL}?latitude=48.86&longitude=2.35&current=temperature_2m,weather_code`,
      body: null,
    },
  ]);
});
