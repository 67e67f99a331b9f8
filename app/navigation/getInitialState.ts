import type { InitialState } from '@react-navigation/native';

import type { UnfinishedForm } from '@/core/forms/unfinishedForm';

import type { StackParams } from './routes';

interface InitialRoute {
  name: keyof StackParams;
  params?: object;
}

function getFormRoutes(restoredForm: UnfinishedForm): InitialRoute[] {
  const { screen, plotId, visitId } = restoredForm.target;
  if (plotId === null) return [{ name: screen, params: { restoredForm } }];
  return [
    { name: 'PlotDetail', params: { plotId } },
    { name: screen, params: { plotId, visitId, restoredForm } },
  ];
}

/** Reopens each unfinished form, above its plot if it has one. */
export function getInitialState(unfinishedForms: UnfinishedForm[]): InitialState {
  return { routes: [{ name: 'Tabs' }, ...unfinishedForms.flatMap(getFormRoutes)] };
}
