import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { PinPicker } from '@/components/map/PinPicker';
import type { Coordinates } from '@/core/geo/coordinates';
import { canOpenUrl } from '@/core/links/canOpenUrl';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useOpenUrl } from '@/hooks/useOpenUrl';

import { LinkStatusCard } from './LinkStatusCard';

interface UnparseableLinkCardProps {
  placeName: string | undefined;
  sourceUrl: string | null;
  onPinChange: (pin: Coordinates) => void;
}

export function UnparseableLinkCard({
  placeName,
  sourceUrl,
  onPinChange,
}: UnparseableLinkCardProps): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const pinPicker = useDisclosure();
  const message = placeName
    ? t('pasteLink.unparseableNamedMessage', { name: placeName })
    : t('pasteLink.unparseableMessage');

  return (
    <>
      <LinkStatusCard
        status="unresolvable"
        title={t('pasteLink.unparseableTitle')}
        message={message}
      >
        {sourceUrl !== null && canOpenUrl(sourceUrl) && (
          <Button
            variant="outlined"
            icon="open-in-new"
            label={t('links.open')}
            onPress={() => openUrl(sourceUrl)}
          />
        )}
        <Button
          variant="outlined"
          icon="map-marker-plus-outline"
          label={t('location.placePin')}
          onPress={pinPicker.open}
        />
      </LinkStatusCard>
      {pinPicker.isOpen && (
        <PinPicker initialPin={null} onConfirm={onPinChange} onClose={pinPicker.close} />
      )}
    </>
  );
}
