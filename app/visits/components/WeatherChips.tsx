import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { SPACING } from '@/constants/layout';
import { type Weather, WEATHER_CONDITIONS } from '@/core/visits/visit';

import { WEATHER_ICONS } from '../weatherIcons';

interface WeatherChipsProps {
  weather: Weather | null;
  onChange: (weather: Weather | null) => void;
}

/** Tapping the selected chip clears the weather. */
export function WeatherChips({ weather, onChange }: WeatherChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.grid}>
      {WEATHER_CONDITIONS.map((condition) => (
        <Chip
          key={condition}
          role="radio"
          icon={WEATHER_ICONS[condition]}
          label={t(`weather.${condition}`)}
          isSelected={condition === weather}
          onPress={() => onChange(condition === weather ? null : condition)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  chip: { flexGrow: 1, minWidth: '33.33%', paddingHorizontal: SPACING.xs },
});
