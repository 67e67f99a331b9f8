import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Typography } from '@/components/Typography';
import { SPACING } from '@/constants/layout';
import type { Plot } from '@/core/plots/plot';

import { EditPrompt } from './EditPrompt';

interface LandFactsProps {
  plot: Plot;
  onEdit: () => void;
}

export function LandFacts({
  plot: { aspect, slope, soil, soilNote },
  onEdit,
}: LandFactsProps): ReactElement {
  const { t } = useTranslation();
  const facts = [
    {
      icon: 'compass-outline',
      label: t('plot.aspect'),
      value: aspect && t(`aspect.${aspect}`),
      note: null,
    },
    {
      icon: 'slope-uphill',
      label: t('plot.slope'),
      value: slope && t(`slope.${slope}`),
      note: null,
    },
    { icon: 'sprout', label: t('plot.soil'), value: soil && t(`soil.${soil}`), note: soilNote },
  ] as const;
  const knownFacts = facts.filter(({ value, note }) => value !== null || note !== null);

  if (knownFacts.length === 0)
    return <EditPrompt label={t('plotDetail.addLand')} onPress={onEdit} />;
  return (
    <View style={styles.row}>
      {knownFacts.map(({ icon, label, value, note }) => (
        <Card key={icon} style={styles.fact}>
          <Icon name={icon} color="accent" />
          <Typography variant="caption" color="onSurfaceVariant">
            {label}
          </Typography>
          {value !== null && <Typography isBold>{value}</Typography>}
          {note !== null && <Typography variant="caption">{note}</Typography>}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  fact: {
    flexGrow: 1,
    minWidth: '27%',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
