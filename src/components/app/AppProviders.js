import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { AppearanceProvider } from '../../context/AppearanceContext';
import { OverlayProvider } from '../../context/OverlayContext';
import { ServicesContext } from '../../context/ServicesContext';
import { StoresContext } from '../../context/StoresContext';
import { DialogProvider } from '../common/DialogProvider';
import { OverlayHost } from '../common/OverlayHost';
import { ToastProvider } from '../common/ToastProvider';
import { TooltipProvider } from '../common/TooltipProvider';

/** Provides every context. From bottom to top: screens, overlays, toast, tooltip. */
export function AppProviders({ services, stores, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoresContext value={stores}>
            <AppearanceProvider>
              <OverlayProvider>
                <TooltipProvider>
                  <ToastProvider>
                    <DialogProvider>
                      <OverlayHost>{children}</OverlayHost>
                    </DialogProvider>
                  </ToastProvider>
                </TooltipProvider>
              </OverlayProvider>
            </AppearanceProvider>
          </StoresContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
