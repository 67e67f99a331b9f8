import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';

import { RowDivider } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { BottomSheet } from '@/components/overlays/BottomSheet';

const TOPICS = [
  { topic: 'maps', icon: 'map-outline' },
  { topic: 'routes', icon: 'car-outline' },
  { topic: 'links', icon: 'link-variant' },
  { topic: 'sharing', icon: 'share-variant-outline' },
  { topic: Platform.OS === 'ios' ? 'iosBackup' : 'androidBackup', icon: 'cloud-outline' },
] as const;

interface PrivacySheetProps {
  onClose: () => void;
}

/** Lists every way in which data leaves the phone. */
export function PrivacySheet({ onClose }: PrivacySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('privacy.title')} onClose={onClose}>
      <ScrollView>
        {TOPICS.map(({ topic, icon }) => (
          <View key={topic} accessible>
            <RowDivider />
            <ListRow
              icon={icon}
              label={t(`privacy.${topic}.title`)}
              description={t(`privacy.${topic}.message`)}
            />
          </View>
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
