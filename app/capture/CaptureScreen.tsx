import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { Card } from '@/components/Card';
import { FormImagesSection } from '@/components/images/FormImagesSection';
import { LocationPermissionBanner } from '@/components/PermissionBanners';
import { RatingInput } from '@/components/rating/RatingInput';
import { FormScreen } from '@/components/screen/FormScreen';
import { Section } from '@/components/Section';
import { Typography } from '@/components/Typography';

import { CaptureLocationCard } from './components/CaptureLocationCard';
import { NearbyPlotOffer } from './components/NearbyPlotOffer';
import { useCaptureForm } from './hooks/useCaptureForm';

export function CaptureScreen({ route }: ScreenProps<'Capture'>): ReactElement {
  const { t } = useTranslation();
  const { form, isWatchingLocation, nearbyPlot, existingPlotId, saveCapture } = useCaptureForm(
    route.params?.restoredForm,
  );
  const { values, images } = form;

  return (
    <FormScreen
      title={t('capture.title')}
      form={form}
      onSave={saveCapture}
      banner={<LocationPermissionBanner />}
    >
      <CaptureLocationCard
        fix={values.fix}
        pin={values.pin}
        isWatchingLocation={isWatchingLocation}
        onPinChange={(pin) => form.setValues({ pin })}
      />
      {nearbyPlot && (
        <NearbyPlotOffer
          nearbyPlot={nearbyPlot}
          isAccepted={existingPlotId !== null}
          onToggle={() =>
            form.setValues({ acceptedPlotId: existingPlotId ? null : nearbyPlot.plot.id })
          }
        />
      )}
      <FormImagesSection
        title={images.length > 0 ? t('photos.count', { count: images.length }) : t('photos.title')}
        addLabel={images.length > 0 ? t('photos.takeAnother') : t('photos.take')}
        form={form}
      />
      <Section title={t('capture.firstImpression')}>
        <Card isPadded>
          <RatingInput rating={values.rating} onChange={(rating) => form.setValues({ rating })} />
          <Typography variant="caption" color="onSurfaceVariant" isCentred>
            {t('capture.ratingHint')}
          </Typography>
        </Card>
      </Section>
    </FormScreen>
  );
}
