import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_600SemiBold_Italic } from '@expo-google-fonts/inter/600SemiBold_Italic';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createLocale } from '@/core/i18n/locale';
import { LocaleContext } from '@/core/i18n/useLocale';
import { DARK, LIGHT, type Palette } from '@/core/theme/tokens';
import { PaletteContext } from '@/core/theme/usePalette';
import { ServicesContext, type Services } from '@/services/useServices';
import { useSettings } from '@/stores/settings';

import { dressWindow } from './dressWindow';

const FONT_FILES = {
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_600SemiBold,
  Inter_600SemiBold_Italic,
};

void SplashScreen.preventAutoHideAsync();

function navigationTheme(palette: Palette): Theme {
  const { primary, page, card, text, border, danger } = palette;
  return {
    ...DefaultTheme,
    dark: palette === DARK,
    colors: { primary, background: page, card, text, border, notification: danger },
  };
}

/** Gives every screen its services, words, colours and fonts. */
export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  const [queryClient] = useState(() => new QueryClient());
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [settingsLoaded, setSettingsLoaded] = useState(false);
  const { units, theme, language } = useSettings();
  const deviceScheme = useColorScheme();
  const deviceLocales = useLocales();
  const locale = createLocale(
    language,
    units,
    deviceLocales.map(({ languageTag }) => languageTag),
  );
  const palette = (theme === 'device' ? deviceScheme : theme) === 'dark' ? DARK : LIGHT;
  const ready = settingsLoaded && (fontsLoaded || fontError !== null);

  useEffect(() => void useSettings.loaded.then(() => setSettingsLoaded(true)), []);
  useEffect(() => dressWindow(palette, locale.language), [palette, locale.language]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <ServicesContext value={services}>
      <LocaleContext value={locale}>
        <PaletteContext value={palette}>
          <ThemeProvider value={navigationTheme(palette)}>
            <QueryClientProvider client={queryClient}>
              <StatusBar style={palette === DARK ? 'light' : 'dark'} />
              <GestureHandlerRootView>{children}</GestureHandlerRootView>
            </QueryClientProvider>
          </ThemeProvider>
        </PaletteContext>
      </LocaleContext>
    </ServicesContext>
  );
}
