import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { Typography } from '@/components/Typography';

interface NotesSectionProps {
  notes: string;
}

export function NotesSection({ notes }: NotesSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('plot.notes')}>
      <Card isPadded>
        <Typography selectable>{notes}</Typography>
      </Card>
    </Section>
  );
}
