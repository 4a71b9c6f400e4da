import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStores } from '../context/StoresContext';
import { AssistantScreen } from '../screens/Assistant/AssistantScreen';
import { DocumentScreen } from '../screens/Document/DocumentScreen';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { AboutScreen } from '../screens/Settings/AboutScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TabletScreen } from '../screens/Tablet/TabletScreen';

const Stack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere goes back by default, which takes drags from sliders.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function ScreenStack() {
  const { flushWrites } = useStores();

  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenListeners={{ state: flushWrites }}
    >
      <Stack.Screen name="Tablet" component={TabletScreen} />
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen
        name="Document"
        component={DocumentScreen}
        // The back swipe would take a stroke that starts at the edge.
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Assistant" component={AssistantScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
