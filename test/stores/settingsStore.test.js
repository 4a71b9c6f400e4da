import { createFakeKeyValueStore } from '../fakes/createFakeKeyValueStore';
import { installFakeTimers } from '../support/fakeTimers';
import { launchStores, relaunchStores } from '../support/launchStores';

installFakeTimers();

test('a changed setting is restored beside the defaults', async () => {
  const session = await launchStores();
  session.actions.updateSettings({ look: 'diary' });

  const { stores } = await relaunchStores(session);

  expect(stores.settings.getState()).toMatchObject({
    look: 'diary',
    charsPerSecond: 25,
    haptics: true,
    tableMode: false,
  });
});

test('an invalid stored setting takes its default, and the others are kept', async () => {
  const settings = JSON.stringify({ look: 'constructor', charsPerSecond: 40 });

  const { stores } = await launchStores({
    keyValueStore: createFakeKeyValueStore({ settings }),
  });

  expect(stores.settings.getState()).toMatchObject({
    look: 'paper',
    charsPerSecond: 40,
  });
});

test.each([9, 61, 25.5, NaN])(
  'charsPerSecond %s is ignored',
  async charsPerSecond => {
    const { actions, stores } = await launchStores();

    actions.updateSettings({ charsPerSecond });

    expect(stores.settings.getState().charsPerSecond).toBe(25);
  },
);
