import type { IconName } from '@/components/Icon';
import type { Weather } from '@/core/visits/visit';

export const WEATHER_ICONS: Record<Weather, IconName> = {
  sunny: 'weather-sunny',
  cloudy: 'weather-cloudy',
  rain: 'weather-pouring',
  storm: 'weather-lightning',
  hot: 'thermometer-high',
  windy: 'weather-windy',
};
