import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useStackNavigation } from '@/app/navigation/routes';
import { IconButton } from '@/components/IconButton';
import type { SheetAction } from '@/components/overlays/ActionSheet';
import { SPACING } from '@/constants/layout';
import { SYSTEM_MAPS_APP } from '@/constants/mapsApp';
import type { RouteLeg } from '@/core/dependencies/routingService';
import { getCoordinates } from '@/core/geo/coordinates';
import { getDirectionsUrl } from '@/core/geo/mapsAppUrls';
import type { PlanDetail, Stop } from '@/core/plans/planDetail';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { usePlotTexts } from '@/hooks/usePlotTexts';

import { RemoveStopDialog } from './RemoveStopDialog';
import { RowMenuButton } from './RowMenuButton';
import { StopHandle } from './StopHandle';
import { StopSummary } from './StopSummary';
import { createRemoveAction, getAccessibilityActionProps } from '../rowActions';

interface StopPlacement {
  /** Index into the plan's located stops. */
  index: number;
  leg: RouteLeg;
  onDrag: () => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

interface StopRowProps {
  plan: PlanDetail;
  stop: Stop;
  /** Null for a stop without a location, which is not on the route. */
  placement: StopPlacement | null;
}

const MOVES = [
  { icon: 'arrow-up', labelKey: 'stop.moveUp', offset: -1 },
  { icon: 'arrow-down', labelKey: 'stop.moveDown', offset: 1 },
] as const;

export function StopRow({ plan, stop, placement }: StopRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openUrl = useOpenUrl();
  const isLargeText = useIsLargeText();
  const removeDialog = useDisclosure();
  const { name } = usePlotTexts(stop.plot);
  const coordinates = getCoordinates(stop.plot);
  const stopNumber = placement && placement.index + 1;

  function listMoveActions({ index, onMove }: StopPlacement): SheetAction[] {
    const possibleMoves = MOVES.filter(({ offset }) => plan.locatedStops[index + offset]);
    return possibleMoves.map(({ icon, labelKey, offset }) => ({
      icon,
      label: t(labelKey),
      onPress() {
        const toIndex = index + offset;
        onMove(index, toIndex);
        AccessibilityInfo.announceForAccessibility(t('stop.moved', { name, number: toIndex + 1 }));
      },
    }));
  }

  const actions = [
    ...(placement ? listMoveActions(placement) : []),
    createRemoveAction(t, removeDialog.open),
  ];
  const summary = (
    <StopSummary
      stop={stop}
      stopNumber={stopNumber}
      leg={placement && placement.leg}
      onPress={() => navigation.navigate('PlotDetail', { plotId: stop.plot.id })}
      onLongPress={placement?.onDrag}
      {...getAccessibilityActionProps(actions)}
    />
  );

  return (
    <View style={isLargeText && styles.stack}>
      <View style={styles.row}>
        <StopHandle stopNumber={stopNumber} onDrag={placement?.onDrag} />
        <View style={styles.fill}>{!isLargeText && summary}</View>
        {coordinates && (
          <IconButton
            icon="directions"
            color="primary"
            label={t('stop.directionsTo', { name })}
            onPress={() => openUrl(getDirectionsUrl(coordinates, SYSTEM_MAPS_APP))}
          />
        )}
        <RowMenuButton name={name} actions={actions} />
      </View>
      {isLargeText && summary}
      {removeDialog.isOpen && (
        <RemoveStopDialog plan={plan} plot={stop.plot} onClose={removeDialog.close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { paddingTop: SPACING.md, paddingHorizontal: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
