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
import {KeepAccountScreen} from '../components/profile/KeepAccountScreen';
import {
  useCurrentUser,
  UserServicesProvider,
  useServices,
  useSession,
} from '../components/ServicesContext';
import {OverlayHost} from '../components/ui/OverlayHost';
import {useTheme} from '../stylesheets/theme';
import {darkColors, lightColors} from '../stylesheets/tokens';
import {useDeepLinks, useHasPendingInvite, type DeepLinks} from './deepLinks';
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
  const {crashReporter} = useServices().device;
  const deepLinks = useDeepLinks();
  if (status === 'signedOut') {
    return <SignIn deepLinks={deepLinks} />;
  }
  return (
    <UserServicesProvider fallback={<LaunchScreen />}>
      <ErrorBoundary crashReporter={crashReporter}>
        <OverlayHost>
          <UserNavigation deepLinks={deepLinks} />
        </OverlayHost>
      </ErrorBoundary>
    </UserServicesProvider>
  );
}

function SignIn({deepLinks}: {deepLinks: DeepLinks}) {
  return <SignInScreen hasPendingInvite={useHasPendingInvite(deepLinks)} />;
}

function UserNavigation({deepLinks}: {deepLinks: DeepLinks}) {
  const {isDark} = useTheme();
  const {deletionRequestedAt, displayName} = useCurrentUser();
  if (deletionRequestedAt !== null) {
    return <KeepAccountScreen requestedAt={deletionRequestedAt} />;
  }
  if (displayName === null) {
    return <ProfileSetupScreen />;
  }
  return (
    <NavigationContainer
      theme={isDark ? darkTheme : lightTheme}
      linking={deepLinks.linking}
      fallback={<LaunchScreen />}
      onStateChange={deepLinks.forgetHandledUrl}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
