import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useStackNavigation } from '@/app/navigation/routes';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { Touchable } from '@/components/Touchable';
import { CARD_SHADOW, ICON_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';
import type { PlanDetail } from '@/core/plans/planDetail';
import type { PlanRoute } from '@/core/plans/planRoute';
import { useDisclosure } from '@/hooks/useDisclosure';

import { RouteMap } from './RouteMap';
import { RouteTotals } from './RouteTotals';

const PREVIEW_HEIGHT = 220;

interface RouteCardProps {
  plan: PlanDetail;
  route: PlanRoute;
  isLoading: boolean;
}

/** A still map of the route, which opens an interactive one. */
export function RouteCard({ plan, route, isLoading }: RouteCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();
  const navigation = useStackNavigation();
  const frame = useSafeAreaFrame();
  const mapSheet = useDisclosure();
  const totals = <RouteTotals route={route} isLoading={isLoading} />;

  function handleMarkerPress(plotId: string): void {
    mapSheet.close();
    navigation.navigate('PlotDetail', { plotId });
  }

  return (
    <Card>
      <View aria-hidden style={styles.preview}>
        <RouteMap plan={plan} route={route} isInteractive={false} />
      </View>
      <Touchable aria-label={t('route.openMap')} onPress={mapSheet.open} style={styles.openButton}>
        <View style={[styles.expandIcon, { backgroundColor: colors.surface }]}>
          <Icon name="arrow-expand" size={ICON_SIZE.md} />
        </View>
      </Touchable>
      {totals}
      {mapSheet.isOpen && (
        <BottomSheet title={plan.name} onClose={mapSheet.close}>
          <View style={[styles.sheetMap, { height: frame.height }]}>
            <RouteMap plan={plan} route={route} isInteractive onMarkerPress={handleMarkerPress} />
          </View>
          {totals}
        </BottomSheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', top: 0, left: 0, right: 0, height: PREVIEW_HEIGHT },
  openButton: { alignItems: 'flex-end', height: PREVIEW_HEIGHT, padding: SPACING.sm },
  expandIcon: { padding: SPACING.xs, borderRadius: RADIUS.input, boxShadow: CARD_SHADOW },
  sheetMap: { flexShrink: 1 },
});
