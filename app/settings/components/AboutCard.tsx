import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, RowDivider } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useDependencies } from '@/context/DependenciesContext';
import { useDisclosure } from '@/hooks/useDisclosure';

import { CreditsSheet } from './CreditsSheet';
import { PrivacySheet } from './PrivacySheet';

export function AboutCard(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useDependencies();
  const privacySheet = useDisclosure();
  const creditsSheet = useDisclosure();

  return (
    <Card>
      <ListRow
        icon="shield-lock-outline"
        label={t('privacy.title')}
        description={t('privacy.summary')}
        trailingIcon="chevron-right"
        onPress={privacySheet.open}
      />
      <RowDivider />
      <ListRow
        icon="heart-outline"
        label={t('credits.title')}
        trailingIcon="chevron-right"
        onPress={creditsSheet.open}
      />
      <RowDivider />
      <View accessible>
        <ListRow icon="information-outline" label={t('settings.version')} value={appVersion} />
      </View>
      {privacySheet.isOpen && <PrivacySheet onClose={privacySheet.close} />}
      {creditsSheet.isOpen && <CreditsSheet onClose={creditsSheet.close} />}
    </Card>
  );
}
