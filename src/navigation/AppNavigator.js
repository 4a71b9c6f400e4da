import { createDrawerNavigator } from '@react-navigation/drawer';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NotesPanel } from '../components/notes/NotesPanel';
import { useAppearance } from '../context/AppearanceContext';
import { useStyles } from '../hooks/useStyles';
import { RADII } from '../theme/metrics';
import { ScreenStack } from './ScreenStack';

const Drawer = createDrawerNavigator();

const DRAWER_WIDTH = 320;

/** The strip of the screen that stays visible beside the drawer on a narrow phone. */
const MIN_SCRIM_WIDTH = 24;

function createNavigationTheme(colors, colorScheme) {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.screenBackground },
  };
}

function renderNotesPanel({ state, navigation }) {
  return <NotesPanel state={state} navigation={navigation} />;
}

/** The stack of screens inside the Notes drawer. */
export function AppNavigator() {
  const { colors, colorScheme } = useAppearance();
  const styles = useStyles(createStyles);
  const theme = useMemo(
    () => createNavigationTheme(colors, colorScheme),
    [colors, colorScheme],
  );
  const width = Math.min(
    DRAWER_WIDTH + useSafeAreaInsets().left,
    useWindowDimensions().width - MIN_SCRIM_WIDTH,
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Drawer.Navigator
        drawerContent={renderNotesPanel}
        screenOptions={{
          headerShown: false,
          // A swipe from the edge would take a stroke that starts there.
          swipeEnabled: false,
          drawerType: 'front',
          drawerStyle: [styles.drawer, { width }],
          overlayColor: colors.scrim,
          overlayAccessibilityLabel: 'Return to the page',
        }}
      >
        <Drawer.Screen name="Screens" component={ScreenStack} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    drawer: {
      overflow: 'hidden',
      borderTopRightRadius: RADII.card,
      borderBottomRightRadius: RADII.card,
      backgroundColor: colors.panelBackground,
    },
  });
}
