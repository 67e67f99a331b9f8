import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { FixRequestBanner } from '@/components/map/FixRequestBanner';
import type { FixRequestStatus } from '@/components/map/useFixRequest';
import { NoticeBanner } from '@/components/NoticeBanner';

interface MapNoticesProps {
  plotCount: number;
  unlocatedCount: number;
  fixStatus: FixRequestStatus;
  onShowUnlocated: () => void;
}

/** Scrolls when large text would leave the map no room. */
export function MapNotices({
  plotCount,
  unlocatedCount,
  fixStatus,
  onShowUnlocated,
}: MapNoticesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.notices}
    >
      <FixRequestBanner status={fixStatus} />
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
  notices: { flexGrow: 0 },
});
