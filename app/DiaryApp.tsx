import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { type Dependencies, DependenciesContext } from '@/context/DependenciesContext';
import { LocaleProvider } from '@/context/LocaleContext';
import { SettingsProvider } from '@/context/SettingsContext';
import { ThemeProvider } from '@/context/ThemeContext';

import { LaunchGate } from './launch/LaunchGate';

interface DiaryAppProps {
  dependencies: Dependencies;
}

export function DiaryApp({ dependencies }: DiaryAppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DependenciesContext value={dependencies}>
            <SettingsProvider>
              <LocaleProvider>
                <ThemeProvider>
                  <StatusBar style="auto" />
                  <LaunchGate />
                </ThemeProvider>
              </LocaleProvider>
            </SettingsProvider>
          </DependenciesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
