import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { KEY_MISSING_RESTORE_ROUTE } from '../screens/Backup/routes';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { useTheme } from '../theme';
import { ROUTES } from './routes';
import { createNavigationTheme, createScreenOptions } from './screenOptions';

const Stack = createNativeStackNavigator();

const DOCUMENT_TITLE = { enabled: false };

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isSignedIn = useStore(
    useServices().session.store,
    state => state.status === 'signedIn',
  );

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={createScreenOptions(theme)}>
        {isSignedIn ? (
          ROUTES.map(route => <Stack.Screen key={route.name} {...route} />)
        ) : (
          <>
            <Stack.Screen
              name="SignIn"
              component={SignInScreen}
              options={{ headerShown: false, animationTypeForReplace: 'pop' }}
            />
            <Stack.Screen {...KEY_MISSING_RESTORE_ROUTE} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
