import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { UnfinishedForm } from '@/core/forms/unfinishedForm';

export type TabParams = {
  Plots: undefined;
  Plans: undefined;
  Settings: undefined;
};

interface FormParams {
  /** Set only when the form reopens at launch. */
  restoredForm?: UnfinishedForm;
}

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Capture: FormParams | undefined;
  PasteLink: FormParams | undefined;
  PlotDetail: { plotId: string };
  PlotEdit: FormParams & { plotId: string };
  /** A null `visitId` adds a visit. */
  VisitEdit: FormParams & { plotId: string; visitId: string | null };
  PlanDetail: { planId: string };
  AddStops: { planId: string };
  ComparePicker: undefined;
  Compare: { plotIds: string[] };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useStackNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
