import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { SourceLinkCard } from '@/app/links/components/SourceLinkCard';
import { useStackNavigation } from '@/app/navigation/routes';
import { AddToPlanButton } from '@/app/plans/components/AddToPlanButton';
import { PlotPlansSection } from '@/app/plans/components/PlotPlansSection';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { IconText } from '@/components/IconText';
import { PlotTitle } from '@/components/plots/PlotTitle';
import { ActionBar } from '@/components/screen/ActionBar';
import { PageContent } from '@/components/screen/PageContent';
import { Screen } from '@/components/screen/Screen';
import { StackHeader } from '@/components/screen/StackHeader';
import { useFormatters } from '@/context/LocaleContext';
import { getPlotLocation, type PlotDetail } from '@/core/plots/plot';
import { usePlotTexts } from '@/hooks/usePlotTexts';

import { ContactSection } from './ContactSection';
import { DeedSection } from './DeedSection';
import { LandFacts } from './LandFacts';
import { NotesSection } from './NotesSection';
import { PHOTO_STRIP_HEIGHT, PhotoStrip } from './PhotoStrip';
import { PlotLocationCard } from './PlotLocationCard';
import { PlotMenuButton } from './PlotMenuButton';
import { PriceAreaCard } from './PriceAreaCard';
import { VisitsSection } from './VisitsSection';

/** The scroll offset at which the name under the photo strip leaves the screen. */
const NAME_HIDDEN_OFFSET = PHOTO_STRIP_HEIGHT + 60;

interface PlotDetailContentProps {
  plot: PlotDetail;
}

export function PlotDetailContent({ plot }: PlotDetailContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatLocation } = useFormatters();
  const { name } = usePlotTexts(plot);
  const [isNameHidden, setIsNameHidden] = useState(false);
  const location = getPlotLocation(plot);

  function handleEdit(): void {
    navigation.navigate('PlotEdit', { plotId: plot.id });
  }

  function handleOpenVisit(visitId: string | null): void {
    navigation.navigate('VisitEdit', { plotId: plot.id, visitId });
  }

  const header = (
    <StackHeader title={t('plotDetail.title')} recordName={isNameHidden ? name : undefined}>
      <IconButton icon="pencil-outline" label={t('plotDetail.edit')} onPress={handleEdit} />
      <PlotMenuButton plot={plot} />
    </StackHeader>
  );
  const footer = (
    <ActionBar>
      {plot.status !== 'archived' && <AddToPlanButton plotId={plot.id} />}
      <Button icon="plus" label={t('plotDetail.addVisit')} onPress={() => handleOpenVisit(null)} />
    </ActionBar>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollView
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setIsNameHidden(nativeEvent.contentOffset.y > NAME_HIDDEN_OFFSET)
        }
      >
        <PhotoStrip plot={plot} />
        <PageContent>
          <View>
            <PlotTitle plot={plot} variant="title" />
            {location && <IconText icon="map-marker-outline" text={formatLocation(location)} />}
          </View>
          <PriceAreaCard plot={plot} onEdit={handleEdit} />
          <LandFacts plot={plot} onEdit={handleEdit} />
          <PlotLocationCard plot={plot} />
          <SourceLinkCard plot={plot} />
          {plot.notes !== null && <NotesSection notes={plot.notes} />}
          <ContactSection plot={plot} />
          <DeedSection plot={plot} />
          <VisitsSection plot={plot} onOpenVisit={handleOpenVisit} />
          <PlotPlansSection plot={plot} />
        </PageContent>
      </ScrollView>
    </Screen>
  );
}
