import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeSystemModel } from '../../../dev/fakes/createFakeSystemModel';
import { buildModelFile } from '../../builders/modelFileBuilder';
import { createFakeFilePicker } from '../../fakes/createFakeFilePicker';
import { createFakeFileSystem } from '../../fakes/createFakeFileSystem';
import { changeAppState } from '../../support/changeAppState';
import { installFakeTimers } from '../../support/fakeTimers';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

installFakeTimers();

async function openAssistant({ pickedFiles = [], ...serviceOverrides } = {}) {
  const fileSystem = createFakeFileSystem();
  const filePicker = createFakeFilePicker(fileSystem, pickedFiles);
  const { services } = await renderApp({
    fileSystem,
    filePicker,
    ...serviceOverrides,
  });
  await pressButton('Settings');
  await pressButton('Assistant');
  return services;
}

async function chooseFile(overrides) {
  await openAssistant({ pickedFiles: [buildModelFile(overrides)] });
  await pressButton('Choose a model file');
}

function getSourceInUse() {
  return screen.getByLabelText(/, In use\./);
}

test('the built-in reference is in use when there is no model', async () => {
  await openAssistant();

  expect(getSourceInUse()).toHaveTextContent(/Built-in reference/);
});

test('a system model that was switched on meanwhile is in use on return', async () => {
  const { systemModel } = await openAssistant();
  Object.assign(systemModel, createFakeSystemModel('answer'));

  await changeAppState('active');

  expect(getSourceInUse()).toHaveTextContent(/System model/);
});

test('switching the assistant off shows in Settings', async () => {
  await openAssistant();

  fireEvent(
    screen.getByRole('switch', { name: 'Assistant' }),
    'valueChange',
    false,
  );
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Assistant' })).toHaveTextContent(
    /Off/,
  );
});

test('a chosen model file is in use', async () => {
  await chooseFile();

  expect(getSourceInUse()).toHaveTextContent(/Your model file/);
});

test('a copy shows its progress', async () => {
  const { fileSystem } = await openAssistant({
    pickedFiles: [buildModelFile()],
  });
  fileSystem.faults.delayMs = 1000;

  await pressButton('Choose a model file');

  expect(screen.getByText('Copying… 50%')).toBeOnTheScreen();
});

test('a cancelled picker changes nothing', async () => {
  await openAssistant();

  await pressButton('Choose a model file');

  expect(
    screen.getByRole('button', { name: 'Choose a model file' }),
  ).toBeOnTheScreen();
});

test.each([
  ['That isn’t a model file', { content: 'plain text' }],
  ['That model is too large', { byteLength: 5e9 }],
])('a refused file is explained with "%s"', async (title, overrides) => {
  await chooseFile(overrides);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test.each([
  ['Remove', /Built-in reference/],
  ['Cancel', /Your model file/],
])(
  'answering %s to the removal leaves %s in use',
  async (buttonName, expectedSource) => {
    await chooseFile();

    await pressButton('Remove model');
    await pressButton(buttonName);

    expect(getSourceInUse()).toHaveTextContent(expectedSource);
  },
);
