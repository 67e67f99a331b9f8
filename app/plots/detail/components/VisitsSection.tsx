import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { VisitCard } from '@/app/visits/components/VisitCard';
import { Section } from '@/components/Section';
import { Typography } from '@/components/Typography';
import type { PlotDetail } from '@/core/plots/plot';

interface VisitsSectionProps {
  plot: PlotDetail;
  onOpenVisit: (visitId: string) => void;
}

export function VisitsSection({ plot, onOpenVisit }: VisitsSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('plotDetail.visits')}>
      {plot.visits.length === 0 && (
        <Typography color="onSurfaceVariant">{t('plotDetail.noVisits')}</Typography>
      )}
      {plot.visits.map((visit) => (
        <VisitCard
          key={visit.id}
          visit={visit}
          photos={plot.photos.filter((photo) => photo.ownerId === visit.id)}
          onPress={() => onOpenVisit(visit.id)}
        />
      ))}
    </Section>
  );
}
