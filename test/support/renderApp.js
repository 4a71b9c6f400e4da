import { renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { AppProviders } from '../../src/components/app/AppProviders';
import { createTestServices } from './createTestServices';

/** Launches the whole app. Passing the services of an earlier launch restarts it. */
export async function renderApp(serviceOverrides) {
  const services = createTestServices(serviceOverrides);
  await renderAsync(<App services={services} />);
  const { stores } = screen.UNSAFE_getByType(AppProviders).props;
  return { services, stores };
}
