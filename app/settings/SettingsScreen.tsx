import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { BackupRows } from '@/app/backup/BackupRows';
import { Card, RowDivider } from '@/components/Card';
import { PageContent } from '@/components/screen/PageContent';
import { Screen } from '@/components/screen/Screen';
import { TabHeader } from '@/components/screen/TabHeader';
import { Section } from '@/components/Section';

import { StorageSummary } from './components/StorageSummary';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('tabs.settings')} />}>
      <ScrollView>
        <PageContent>
          <Section title={t('settings.onThisPhone')}>
            <Card>
              <StorageSummary />
              <RowDivider />
              <BackupRows />
            </Card>
          </Section>
        </PageContent>
      </ScrollView>
    </Screen>
  );
}
