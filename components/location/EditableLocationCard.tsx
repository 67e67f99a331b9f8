import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/context/LocaleContext';
import type { Coordinates } from '@/core/geo/coordinates';
import type { PlotLocation } from '@/core/plots/plot';
import { useDisclosure } from '@/hooks/useDisclosure';

import { Card } from '../Card';
import { ListRow, type ListRowProps } from '../ListRow';
import { PinPicker } from '../map/PinPicker';
import { TextButton } from '../TextButton';
import { PendingPinPreview, PinPreview } from './PinPreview';

export type LocationRowProps = Partial<ListRowProps>;

interface EditableLocationCardProps {
  location: PlotLocation | null;
  isDraft?: boolean;
  isLocating?: boolean;
  /** Replaces parts of the row under the map. */
  rowProps?: LocationRowProps;
  onPinChange: (pin: Coordinates) => void;
}

/** A location, or the lack of one, with the button that opens the pin picker. */
export function EditableLocationCard({
  location,
  isDraft,
  isLocating = false,
  rowProps,
  onPinChange,
}: EditableLocationCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatLocation } = useFormatters();
  const pinPicker = useDisclosure();

  return (
    <Card>
      {location && <PinPreview coordinates={location} isDraft={isDraft} />}
      {!location && isLocating && <PendingPinPreview />}
      <ListRow
        icon={location ? 'map-marker-outline' : 'map-marker-question-outline'}
        label={location ? t('location.pinned') : t('location.none')}
        description={location ? formatLocation(location) : t('location.noneHint')}
        accessory={
          <TextButton
            label={t(location ? 'location.movePin' : 'location.placePin')}
            onPress={pinPicker.open}
          />
        }
        {...rowProps}
      />
      {pinPicker.isOpen && (
        <PinPicker initialPin={location} onConfirm={onPinChange} onClose={pinPicker.close} />
      )}
    </Card>
  );
}
