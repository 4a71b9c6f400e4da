import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../../src/components/app/ErrorBoundary';
import { installFakeTimers } from '../../support/fakeTimers';
import { renderWithProviders } from '../../support/renderWithProviders';
import { pressButton } from '../../support/userActions';

installFakeTimers();

test('Try again renders a screen that had thrown', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn(() => {
    throw new Error('render failed');
  });
  await renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  Content.mockReturnValue(<Text>Recovered</Text>);
  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
