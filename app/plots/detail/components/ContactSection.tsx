import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import type { Plot } from '@/core/plots/plot';
import { getDialUrl } from '@/core/text/getDialUrl';
import { useOpenUrl } from '@/hooks/useOpenUrl';

interface ContactSectionProps {
  plot: Plot;
}

export function ContactSection({
  plot: { contactName, contactPhone },
}: ContactSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const label = contactName ?? contactPhone;
  const dialUrl = getDialUrl(contactPhone ?? '');

  if (label === null) return null;
  return (
    <Section title={t('plot.contact')}>
      <Card>
        <ListRow
          icon="account-outline"
          label={label}
          description={contactName === null ? null : contactPhone}
          accessory={
            dialUrl !== null && (
              <Button
                variant="outlined"
                icon="phone"
                label={t('plotDetail.call')}
                onPress={() => openUrl(dialUrl)}
              />
            )
          }
        />
      </Card>
    </Section>
  );
}
