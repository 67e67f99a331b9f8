import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { FixRequestBanner } from '@/components/map/FixRequestBanner';
import type { FixRequestStatus } from '@/components/map/useFixRequest';
import { NoticeBanner } from '@/components/NoticeBanner';

interface MapHeaderProps {
  filterBar: ReactNode;
  plotCount: number;
  unlocatedCount: number;
  fixStatus: FixRequestStatus;
  onShowUnlocated: () => void;
}

/** The filter bar and the notices. They scroll when large text would leave the map no room. */
export function MapHeader({
  filterBar,
  plotCount,
  unlocatedCount,
  fixStatus,
  onShowUnlocated,
}: MapHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.header}
    >
      <FixRequestBanner status={fixStatus} />
      {filterBar}
      {plotCount === 0 && <NoticeBanner tone="primary" icon="magnify" message={t('map.noMatch')} />}
      {unlocatedCount > 0 && (
        <NoticeBanner
          tone="primary"
          icon="map-marker-question-outline"
          message={t('map.unlocated', { count: unlocatedCount })}
          action={{ label: t('map.showUnlocated'), onPress: onShowUnlocated }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 0, maxHeight: '50%' },
});
