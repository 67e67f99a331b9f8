import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { Screen } from '@/components/screen/Screen';
import { StackHeader } from '@/components/screen/StackHeader';
import { QueryFallback } from '@/components/states/QueryFallback';
import { usePlot } from '@/hooks/usePlot';

import { VisitForm } from './components/VisitForm';

const PLACEHOLDER_HEIGHTS = [60, 104, 140, 60, 160];

export function VisitEditScreen({ route }: ScreenProps<'VisitEdit'>): ReactElement {
  const { t } = useTranslation();
  const { plotId, visitId, restoredForm } = route.params;
  const plotQuery = usePlot(plotId);
  const plot = plotQuery.data;
  const visit = plot?.visits.find(({ id }) => id === visitId) ?? null;
  const title = t(visitId === null ? 'visitEdit.newTitle' : 'visitEdit.editTitle');

  if (plot && (visit || visitId === null)) {
    return (
      <VisitForm
        key={visitId}
        title={title}
        plot={plot}
        visit={visit}
        restoredForm={restoredForm}
      />
    );
  }
  return (
    <Screen header={<StackHeader title={title} leaveAction="close" />}>
      <QueryFallback query={plotQuery} blockHeights={PLACEHOLDER_HEIGHTS} />
    </Screen>
  );
}
