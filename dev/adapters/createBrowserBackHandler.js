import { createFakeBackHandler } from '../../test/fakes/createFakeBackHandler';

/** The Escape key stands in for Android's back button. */
export function createBrowserBackHandler() {
  const backHandler = createFakeBackHandler();
  window.addEventListener('keyup', event => {
    if (event.key === 'Escape') {
      backHandler.pressBack();
    }
  });
  return backHandler;
}
