import { type ReactElement, useMemo } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useDependencies } from '@/context/DependenciesContext';
import { useDiaryTheme } from '@/context/ThemeContext';
import { type Coordinates, formatCoordinates } from '@/core/geo/coordinates';

/** About 900 m. */
const PREVIEW_SPAN_DEGREES = 0.008;
const DEFAULT_HEIGHT = 130;

interface PinPreviewProps {
  coordinates: Coordinates;
  isDraft?: boolean;
  height?: number;
}

/** A still map of one pin, for the top of a card. */
export function PinPreview({
  coordinates,
  isDraft = false,
  height = DEFAULT_HEIGHT,
}: PinPreviewProps): ReactElement {
  const { MapView } = useDependencies();
  const { lat, lng } = coordinates;
  const region = useMemo(
    () => ({ lat, lng, latDelta: PREVIEW_SPAN_DEGREES, lngDelta: PREVIEW_SPAN_DEGREES }),
    [lat, lng],
  );
  const accessibilityLabel = formatCoordinates(coordinates);

  return (
    <View aria-hidden style={{ height }}>
      <MapView
        region={region}
        markers={[{ id: 'pin', kind: isDraft ? 'draft' : 'plot', lat, lng, accessibilityLabel }]}
        isInteractive={false}
      />
    </View>
  );
}

/** Has the size of the map, so that the controls under it do not move when a fix arrives. */
export function PendingPinPreview(): ReactElement {
  const { colors } = useDiaryTheme();
  return (
    <ActivityIndicator
      aria-hidden
      size="large"
      color={colors.primary}
      style={{ height: DEFAULT_HEIGHT, backgroundColor: colors.primaryContainer }}
    />
  );
}
