import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/context/LocaleContext';
import type { RouteLeg } from '@/core/dependencies/routingService';

const MAX_ROADSIDE_DISTANCE_M = 200;

interface LegTexts {
  details: string[];
  warning: string | null;
}

/** `leg` is null for a stop without a location. */
export function useLegTexts(leg: RouteLeg | null): LegTexts {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  if (!leg) return { details: [t('location.none')], warning: null };
  if (leg.kind === 'unreachable') return { details: [], warning: t('stop.unreachable') };

  const snapDistanceM = leg.snapDistanceM ?? 0;
  const isOffRoad = snapDistanceM > MAX_ROADSIDE_DISTANCE_M;
  const warning = isOffRoad ? t('stop.offRoad', { distance: formatDistance(snapDistanceM) }) : null;
  const distance = formatDistance(leg.distanceM);

  if (leg.kind === 'start') return { details: [t('stop.start')], warning };
  if (leg.durationS === null) return { details: [distance, t('route.estimate')], warning };
  return { details: [formatDuration(leg.durationS), distance], warning };
}
