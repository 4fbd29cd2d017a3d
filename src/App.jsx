import { useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { Navigator } from './Navigator';
import { Icon } from './components/Icon';
import { KeyboardAvoider } from './components/KeyboardAvoider';
import { DARK_THEMES, LIGHT_THEMES } from './components/theme/themes';
import { ServicesContext } from './features/device/ServicesContext';
import { WorkspaceGate } from './features/workspace/WorkspaceGate';
import { createStore } from './store';

const PAPER_SETTINGS = { icon: Icon };

export function App({ services }) {
  const [store] = useState(() => createStore(services));
  const isDark = useColorScheme() === 'dark';
  const themes = isDark ? DARK_THEMES : LIGHT_THEMES;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: themes.paper.colors.background }}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <PaperProvider theme={themes.paper} settings={PAPER_SETTINGS}>
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              <KeyboardAvoider>
                <WorkspaceGate>
                  <Navigator theme={themes.navigation} />
                </WorkspaceGate>
              </KeyboardAvoider>
            </PaperProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
