import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EditableLocationCard,
  type LocationRowProps,
} from '@/components/location/EditableLocationCard';
import type { Coordinates } from '@/core/geo/coordinates';
import { isApproximateFix } from '@/core/location/fixRules';
import { getPinLocation, type PlotLocation } from '@/core/plots/plot';

interface CaptureLocationCardProps {
  fix: PlotLocation | null;
  pin: Coordinates | null;
  isWatchingLocation: boolean;
  onPinChange: (pin: Coordinates) => void;
}

export function CaptureLocationCard({
  fix,
  pin,
  isWatchingLocation,
  onPinChange,
}: CaptureLocationCardProps): ReactElement {
  const { t } = useTranslation();

  function getRowProps(): LocationRowProps {
    if (pin) return {};
    if (fix && isApproximateFix(fix)) {
      return {
        icon: 'crosshairs-question',
        iconColor: 'warning',
        label: t('capture.locationApproximate'),
      };
    }
    if (fix)
      return { icon: 'crosshairs-gps', iconColor: 'success', label: t('capture.locationFound') };
    if (!isWatchingLocation) return {};
    return {
      icon: 'crosshairs',
      label: t('capture.searching'),
      description: t('capture.searchingHint'),
    };
  }

  return (
    <EditableLocationCard
      location={pin ? getPinLocation(pin) : fix}
      isLocating={isWatchingLocation}
      rowProps={getRowProps()}
      onPinChange={onPinChange}
    />
  );
}
