import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/common';
import { OverlayProvider } from './src/context/OverlayProvider';
import { ServicesProvider } from './src/context/ServicesProvider';
import { ThemeProvider } from './src/context/ThemeProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import { LockGate } from './src/screens/Lock/LockGate';
import { createServices } from './src/services/createServices';

/**
 * @param {object} props
 * @param {import('./src/native/interfaces').Adapters} props.adapters Read once, at mount.
 * @param {(services: object) => void} [props.onServicesCreated] Called before the session starts.
 */
export default function App({ adapters, onServicesCreated }) {
  const [services] = useState(() => {
    const createdServices = createServices(adapters);
    onServicesCreated?.(createdServices);
    return createdServices;
  });

  useEffect(() => {
    services.session.start();
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesProvider services={services} adapters={adapters}>
          <ThemeProvider>
            <LockGate>
              <ErrorBoundary>
                <OverlayProvider>
                  <RootNavigator />
                </OverlayProvider>
              </ErrorBoundary>
            </LockGate>
          </ThemeProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
