import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRow';
import { useFormatters } from '@/context/LocaleContext';
import type { NearbyPlot } from '@/core/plots/plotDistance';
import { usePlotTexts } from '@/hooks/usePlotTexts';

interface NearbyPlotOfferProps {
  nearbyPlot: NearbyPlot;
  isAccepted: boolean;
  onToggle: () => void;
}

export function NearbyPlotOffer({
  nearbyPlot,
  isAccepted,
  onToggle,
}: NearbyPlotOfferProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { name } = usePlotTexts(nearbyPlot.plot);
  return (
    <Card>
      <ChoiceRow
        role="checkbox"
        label={t('capture.addToNearby', { name })}
        description={t('capture.nearbyDistance', {
          distance: formatDistance(nearbyPlot.distanceM),
        })}
        isChecked={isAccepted}
        onPress={onToggle}
      />
    </Card>
  );
}
