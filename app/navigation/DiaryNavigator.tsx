import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CaptureScreen } from '@/app/capture/CaptureScreen';
import { ComparePickerScreen } from '@/app/compare/ComparePickerScreen';
import { CompareScreen } from '@/app/compare/CompareScreen';
import { useLaunchTasks } from '@/app/launch/hooks/useLaunchTasks';
import { usePendingLinkRetry } from '@/app/links/hooks/usePendingLinkRetry';
import { PasteLinkScreen } from '@/app/links/PasteLinkScreen';
import { AddStopsScreen } from '@/app/plans/AddStopsScreen';
import { PlanDetailScreen } from '@/app/plans/PlanDetailScreen';
import { PlotDetailScreen } from '@/app/plots/detail/PlotDetailScreen';
import { PlotEditScreen } from '@/app/plots/edit/PlotEditScreen';
import { VisitEditScreen } from '@/app/visits/VisitEditScreen';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { useDiaryTheme } from '@/context/ThemeContext';
import type { Launch } from '@/services/launchDiary';

import { getInitialState } from './getInitialState';
import type { StackParams } from './routes';
import { TabsScreen } from './TabsScreen';

const Stack = createNativeStackNavigator<StackParams>();

interface DiaryNavigatorProps {
  launch: Launch;
}

export function DiaryNavigator({ launch }: DiaryNavigatorProps): ReactElement {
  const { dark, colors } = useDiaryTheme();
  const navigationColors = { ...DefaultTheme.colors, background: colors.background };
  useLaunchTasks(launch);
  usePendingLinkRetry();

  return (
    <NavigationContainer
      initialState={getInitialState(launch.unfinishedForms)}
      theme={{ ...DefaultTheme, dark, colors: navigationColors }}
      documentTitle={{ enabled: false }}
    >
      {/* Dialogs and sheets render here, inside the service, query and navigation contexts. */}
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabsScreen} />
          <Stack.Screen name="PlotDetail" component={PlotDetailScreen} />
          <Stack.Screen name="PlanDetail" component={PlanDetailScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          {/* Not native modals, which on iOS would cover the dialogs and sheets. */}
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
            <Stack.Screen name="Capture" component={CaptureScreen} />
            <Stack.Screen name="PasteLink" component={PasteLinkScreen} />
            <Stack.Screen name="PlotEdit" component={PlotEditScreen} />
            <Stack.Screen name="VisitEdit" component={VisitEditScreen} />
            <Stack.Screen name="AddStops" component={AddStopsScreen} />
            <Stack.Screen name="ComparePicker" component={ComparePickerScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
