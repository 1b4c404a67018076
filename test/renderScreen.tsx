import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render} from '@testing-library/react-native';
import i18next from 'i18next';
import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {
  ServicesProvider,
  UserServicesProvider,
  useUserServices,
} from '../components/ServicesContext';
import {BannerHost} from '../components/ui/BannerHost';
import {OverlayHost} from '../components/ui/OverlayHost';
import {createServices} from '../services/createServices';
import type {UserServices} from '../services/createUserServices';
import {initTranslation} from '../translation';
import {flushPromises} from './fakes/manualClock';
import {createTestEnvironment, type TestEnvironment} from './testEnvironment';

const Stack = createNativeStackNavigator();

export type RenderScreenOptions = {
  environment?: TestEnvironment;
  /** What `useRoute().params` returns. */
  params?: object;
};

/** Renders `element` as the only screen of a signed-in app. */
export async function renderScreen(
  element: ReactElement,
  {environment, params}: RenderScreenOptions = {},
) {
  const testEnvironment = environment ?? (await createTestEnvironment());
  initTranslation(testEnvironment.device.locale.getLanguageTags());
  const services = createServices({
    device: testEnvironment.device,
    createApi: testEnvironment.backend.createApi,
    i18n: i18next,
  });
  // Navigation to other screens ends up here.
  const unhandledActions: unknown[] = [];
  let userServices: UserServices | undefined;

  function ScreenUnderTest() {
    userServices = useUserServices();
    return element;
  }

  render(
    <GestureHandlerRootView>
      <ServicesProvider services={services}>
        <UserServicesProvider>
          <OverlayHost>
            <NavigationContainer
              onUnhandledAction={action => unhandledActions.push(action)}
            >
              <Stack.Navigator screenOptions={{headerShown: false}}>
                <Stack.Screen
                  name="ScreenUnderTest"
                  component={ScreenUnderTest}
                  initialParams={params}
                />
              </Stack.Navigator>
            </NavigationContainer>
          </OverlayHost>
        </UserServicesProvider>
        <BannerHost />
      </ServicesProvider>
    </GestureHandlerRootView>,
  );
  await act(flushPromises);
  await act(flushPromises);
  if (!userServices) {
    throw new Error('renderScreen needs an environment with isSignedIn true');
  }
  return {...testEnvironment, services, userServices, unhandledActions};
}
