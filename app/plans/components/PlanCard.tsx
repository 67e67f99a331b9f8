import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconText } from '@/components/IconText';
import { StoredImage } from '@/components/images/StoredImage';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { SPACING } from '@/constants/layout';
import type { PlanDetail } from '@/core/plans/planDetail';
import { joinDetails } from '@/core/text/joinDetails';
import { useIsLargeText } from '@/hooks/useFontScale';

import { usePlanTexts } from '../hooks/usePlanTexts';

const MAX_THUMBNAIL_COUNT = 4;
const THUMBNAIL_SIZE = 58;

interface PlanCardProps {
  plan: PlanDetail;
  onPress: () => void;
}

export function PlanCard({ plan, onPress }: PlanCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { date, stopCount, duration } = usePlanTexts(plan);
  const thumbnailPaths = [...plan.locatedStops, ...plan.unlocatedStops]
    .flatMap((stop) => stop.plot.thumbnailPath ?? [])
    .slice(0, MAX_THUMBNAIL_COUNT);

  return (
    <Card>
      <Touchable
        aria-label={joinDetails([plan.name, date, stopCount, duration], ', ')}
        onPress={onPress}
        style={styles.card}
      >
        <View style={styles.title}>
          <Typography variant="value" isBold>
            {plan.name}
          </Typography>
          {!isLargeText && <Icon name="chevron-right" />}
        </View>
        <View style={styles.details}>
          <IconText icon="calendar-outline" text={date} />
          <IconText icon="car-outline" text={joinDetails([stopCount, duration])} />
        </View>
        {thumbnailPaths.length > 0 && (
          <View style={styles.thumbnails}>
            {thumbnailPaths.map((filePath, index) => (
              <StoredImage key={index} filePath={filePath} style={styles.thumbnail} />
            ))}
          </View>
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  thumbnails: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
});
