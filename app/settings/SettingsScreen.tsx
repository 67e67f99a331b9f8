import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { BackupRows } from '@/app/backup/BackupRows';
import { Card, RowDivider } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { PageContent } from '@/components/screen/PageContent';
import { Screen } from '@/components/screen/Screen';
import { TabHeader } from '@/components/screen/TabHeader';
import { Section } from '@/components/Section';
import { Typography } from '@/components/Typography';
import { useUpdateSettings } from '@/context/SettingsContext';
import type { Settings } from '@/core/settings/settings';

import { AboutCard } from './components/AboutCard';
import { LocaleCard } from './components/LocaleCard';
import { StorageSummary } from './components/StorageSummary';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  // A snackbar could time out behind the picker sheet, so a failure is a banner.
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function handleChange(changes: Partial<Settings>): void {
    updateSettings(changes).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  }

  return (
    <Screen header={<TabHeader title={t('tabs.settings')} />}>
      <ScrollView>
        {hasSaveFailed && (
          <ErrorBanner message={t('settings.saveFailed')} onRetry={() => handleChange({})} />
        )}
        <PageContent>
          <Section title={t('settings.languageAndRegion')}>
            <LocaleCard onChange={handleChange} />
            <Typography variant="caption" color="onSurfaceVariant">
              {t('settings.regionHint')}
            </Typography>
          </Section>
          <Section title={t('settings.onThisPhone')}>
            <Card>
              <StorageSummary />
              <RowDivider />
              <BackupRows />
            </Card>
          </Section>
          <Section title={t('settings.about')}>
            <AboutCard />
          </Section>
        </PageContent>
      </ScrollView>
    </Screen>
  );
}
