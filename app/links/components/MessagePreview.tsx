import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { EditableLocationCard } from '@/components/location/EditableLocationCard';
import { NoticeBanner } from '@/components/NoticeBanner';
import { getPinLocation } from '@/core/plots/plot';

import { ListingSection } from './ListingSection';
import { LocationPreviewCard } from './LocationPreviewCard';
import { NearbyPlotCard } from './NearbyPlotCard';
import { ShortLinkCard } from './ShortLinkCard';
import { UnparseableLinkCard } from './UnparseableLinkCard';
import type { PasteLinkForm } from '../hooks/usePasteLinkForm';

interface MessagePreviewProps {
  form: PasteLinkForm;
}

/** What Save stores for the current text. */
export function MessagePreview({ form }: MessagePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { link, message, pin } = form;
  const coordinates = pin ?? (link.kind === 'location' ? link : null);

  return (
    <>
      {message.mapLinkCount > 1 && (
        <Card>
          <NoticeBanner
            tone="primary"
            icon="information-outline"
            message={t('pasteLink.severalLinks', { count: message.mapLinkCount })}
          />
        </Card>
      )}
      <LinkCard form={form} />
      {coordinates && <NearbyPlotCard coordinates={coordinates} />}
      <ListingSection selection={form.selection} onChange={form.setSelection} />
    </>
  );
}

function LinkCard({ form }: MessagePreviewProps): ReactElement {
  const { link, message, pin, setPin, requestLink } = form;
  if (pin) return <EditableLocationCard location={getPinLocation(pin)} onPinChange={setPin} />;

  switch (link.kind) {
    case 'location':
      return <LocationPreviewCard coordinates={link} placeName={link.label} />;
    case 'shortLink':
      return <ShortLinkCard status={link.status} onRequest={requestLink} />;
    case 'unparseable':
      return (
        <UnparseableLinkCard
          placeName={link.label}
          sourceUrl={message.sourceUrl}
          onPinChange={setPin}
        />
      );
  }
}
