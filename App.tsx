import i18next from 'i18next';
import {useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ServicesProvider} from './components/ServicesContext';
import {BannerHost} from './components/ui/BannerHost';
import {AppNavigation} from './navigation/AppNavigation';
import type {CreateApi} from './services/api/Api';
import {createServices} from './services/createServices';
import type {Device} from './services/device/Device';
import {ThemeProvider} from './stylesheets/theme';
import {initTranslation} from './translation';

type Props = {device: Device; createApi: CreateApi};

export function App({device, createApi}: Props) {
  const [services] = useState(() => {
    initTranslation(device.locale.getLanguageTags());
    return createServices({device, createApi, i18n: i18next});
  });
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <ThemeProvider>
          <ServicesProvider services={services}>
            <AppNavigation />
          </ServicesProvider>
          <BannerHost />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
