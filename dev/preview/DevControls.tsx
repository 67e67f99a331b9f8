import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { LIGHT_COLORS } from '@/constants/colors';

import { IS_BROWSER } from '../browser/urlParameters';

const CONTROLS = [
  { name: 'routing', label: 'Driving times', options: ['simulated', 'fake', 'live'] },
  { name: 'seed', label: 'Replace the diary', options: ['empty', 'sample', 'heavy', 'large'] },
  { name: 'location', label: 'GPS', options: ['normal', 'slow', 'approximate', 'denied'] },
  { name: 'camera', label: 'Camera', options: ['allowed', 'denied'] },
  { name: 'storage', label: 'Storage', options: ['normal', 'full'] },
  { name: 'database', label: 'Database', options: ['normal', 'slow', 'unreadable', 'unopenable'] },
  { name: 'network', label: 'Network', options: ['online', 'offline'] },
  {
    name: 'locale',
    label: 'Phone locale',
    options: ['en-TH', 'th-TH', 'en-US', 'zh-CN', 'zh-TW', 'ru-RU', 'ja-JP', 'ko-KR'],
  },
  // A phone has its own setting for this.
  ...(IS_BROWSER
    ? [{ name: 'fontScale', label: 'Font scale', options: ['1', '1.3', '2', '3.1'] }]
    : []),
];

interface DevControlsProps {
  values: Record<string, string | number>;
  /** A panel beside the app in a wide window, and otherwise a strip above it. */
  isWide: boolean;
  onSelect: (name: string, value: string) => void;
}

export function DevControls({ values, isWide, onSelect }: DevControlsProps): ReactElement {
  return (
    <ScrollView
      horizontal={!isWide}
      showsHorizontalScrollIndicator={false}
      style={isWide ? styles.panel : styles.strip}
      contentContainerStyle={styles.controls}
    >
      {CONTROLS.map(({ name, label, options }) => (
        <View key={name} style={[styles.control, isWide && styles.wrappedControl]}>
          <Text style={[styles.label, isWide && styles.fullWidth]}>{label}</Text>
          {options.map((option) => (
            <Text
              key={option}
              role="button"
              aria-label={`${name}=${option}`}
              onPress={() => onSelect(name, option)}
              style={[styles.option, String(values[name]) === option && styles.selectedOption]}
            >
              {option}
            </Text>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, width: 270, maxHeight: '100%' },
  strip: { flexGrow: 0, height: 36, marginTop: initialWindowMetrics?.insets.top },
  controls: { gap: 16, paddingHorizontal: 8 },
  control: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  wrappedControl: { flexWrap: 'wrap' },
  fullWidth: { width: '100%' },
  label: { color: LIGHT_COLORS.onSurface, fontSize: 12, fontWeight: '700' },
  option: {
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: 6,
    backgroundColor: LIGHT_COLORS.surface,
    color: LIGHT_COLORS.onSurface,
    fontSize: 12,
  },
  selectedOption: { backgroundColor: LIGHT_COLORS.onSurface, color: LIGHT_COLORS.surface },
});
