import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import { AppProviders } from '../../src/components/app/AppProviders';
import { createStores } from '../../src/stores/createStores';
import { createTestServices } from './createTestServices';

const Stack = createNativeStackNavigator();

async function createLoadedStores(services) {
  const stores = createStores(services);
  await stores.loadStores();
  return stores;
}

/** Renders `element` as the only screen, inside the app's providers. */
export async function renderWithProviders(element, options = {}) {
  const services = options.services ?? createTestServices();
  const stores = options.stores ?? (await createLoadedStores(services));

  function Wrapper({ children }) {
    return (
      <AppProviders services={services} stores={stores}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test">{() => children}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    );
  }

  await renderAsync(element, { wrapper: Wrapper });
  return { services, stores };
}
