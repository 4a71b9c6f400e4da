import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

/** Launches the app, and lays the Tablet's page out as on a 390×844 phone. */
export async function renderTablet(serviceOverrides) {
  const session = await renderApp(serviceOverrides);
  await fireEventAsync(screen.getByTestId('tablet-page'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  return session;
}
