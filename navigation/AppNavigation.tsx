import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';

import {LaunchScreen} from '../components/auth/LaunchScreen';
import {ProfileSetupScreen} from '../components/auth/ProfileSetupScreen';
import {SignInScreen} from '../components/auth/SignInScreen';
import {ErrorBoundary} from '../components/ErrorBoundary';
import {
  useCurrentUser,
  UserServicesProvider,
  useServices,
  useSession,
} from '../components/ServicesContext';
import {useTheme} from '../stylesheets/theme';
import {darkColors, lightColors} from '../stylesheets/tokens';
import {RootNavigator} from './RootNavigator';

const lightTheme: Theme = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: lightColors.background},
};
const darkTheme: Theme = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: darkColors.background},
};

/** Shows sign-in, the first profile or the app, depending on the session. */
export function AppNavigation() {
  const {status} = useSession();
  if (status === 'signedOut') {
    return <SignInScreen />;
  }
  return (
    <UserServicesProvider fallback={<LaunchScreen />}>
      <UserNavigation />
    </UserServicesProvider>
  );
}

function UserNavigation() {
  const {isDark} = useTheme();
  const {displayName} = useCurrentUser();
  const {crashReporter} = useServices().device;
  if (displayName === null) {
    return <ProfileSetupScreen />;
  }
  return (
    <ErrorBoundary crashReporter={crashReporter}>
      <NavigationContainer theme={isDark ? darkTheme : lightTheme}>
        <RootNavigator />
      </NavigationContainer>
    </ErrorBoundary>
  );
}
