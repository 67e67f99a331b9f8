import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconText } from '@/components/IconText';
import { AddImageTile } from '@/components/images/AddImageTile';
import { ImageButton } from '@/components/images/ImageButton';
import { CameraPermissionBanner } from '@/components/PermissionBanners';
import { Section } from '@/components/Section';
import { Typography } from '@/components/Typography';
import { CARD_SHADOW, SPACING } from '@/constants/layout';
import type { PlotDetail } from '@/core/plots/plot';

import { PlotImageOverlay } from './PlotImageOverlay';
import { usePlotImages } from '../hooks/usePlotImages';

const PAGE_SIZE = { width: 82, height: 110 };

interface DeedSectionProps {
  plot: PlotDetail;
}

export function DeedSection({ plot }: DeedSectionProps): ReactElement {
  const { t } = useTranslation();
  const scans = usePlotImages(plot, 'deedScan');
  const addAction = {
    label: t('images.deedScan.add'),
    onPress: () => scans.setOverlay({ name: 'sourceMenu' }),
  };

  return (
    <Section title={t('plot.titleDeed')} action={addAction}>
      {scans.isCameraDenied && (
        <Card>
          <CameraPermissionBanner />
        </Card>
      )}
      {plot.documentType && (
        <IconText icon="certificate-outline" text={t(`documentType.${plot.documentType}`)} />
      )}
      <View style={styles.pages}>
        {scans.images.length === 0 && (
          <Typography color="onSurfaceVariant">{t('plotDetail.noDeed')}</Typography>
        )}
        {scans.images.map((scan, index) => (
          <View key={scan.id} style={styles.page}>
            <ImageButton
              filePath={scan.filePath}
              label={t('images.deedScan.name', { number: index + 1 })}
              onPress={() => scans.setOverlay({ name: 'viewer', imageIndex: index })}
              style={styles.scan}
            />
            <Typography aria-hidden variant="caption" color="onSurfaceVariant">
              {t('images.deedScan.name', { number: index + 1 })}
            </Typography>
          </View>
        ))}
        {scans.isImporting && <AddImageTile {...addAction} isBusy style={PAGE_SIZE} />}
      </View>
      <PlotImageOverlay plotImages={scans} />
    </Section>
  );
}

const styles = StyleSheet.create({
  pages: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  page: { alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  scan: { ...PAGE_SIZE, boxShadow: CARD_SHADOW },
});
