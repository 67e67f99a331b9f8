import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { DiaryApp } from '@/app/DiaryApp';
import type { Dependencies } from '@/context/DependenciesContext';
import { useObservable } from '@/hooks/useObservable';

import { PreviewStyles } from '../browser/PreviewStyles';
import { IS_BROWSER, readUrlParameters, writeUrlParameter } from '../browser/urlParameters';
import { createConditions, updateConditions } from '../conditions';
import { createDevDependencies } from '../createDevDependencies';
import { loadSampleImage } from '../samplePhotos';
import { DevControls } from './DevControls';
import { applySeed } from '../seeds/applySeed';
import { createNamedSeed } from '../seeds/createNamedSeed';

const MIN_WIDE_WINDOW_WIDTH = 720;
/** The app reads these conditions only when it launches. */
const LAUNCH_CONDITIONS = ['database', 'locale', 'routing'];

const conditions = createConditions(readUrlParameters());

/** Replaces the diary with the seed named `seedName`, if there is one. */
async function prepareDependencies(seedName: string | undefined): Promise<Dependencies> {
  const seed = createNamedSeed(seedName, IS_BROWSER);
  const dependencies = await createDevDependencies(conditions);
  if (seed) {
    const { storage, database } = conditions.getValue();
    updateConditions(conditions, { storage: 'normal', database: 'normal' });
    await applySeed(dependencies, seed, loadSampleImage);
    updateConditions(conditions, { storage, database });
  }
  // Without the parameter, a reload keeps the changes made since.
  writeUrlParameter('seed', null);
  return dependencies;
}

export function DevApp(): ReactElement {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const conditionValues = useObservable(conditions);
  const [dependencies, setDependencies] = useState<Dependencies | null>(null);

  useEffect(() => {
    void prepareDependencies(readUrlParameters().seed).then(setDependencies);
  }, []);

  function relaunchApp(seedName?: string): void {
    setDependencies(null);
    void prepareDependencies(seedName).then(setDependencies);
  }

  function handleSelect(name: string, value: string): void {
    if (dependencies === null) return;
    if (name === 'seed') return relaunchApp(value);
    updateConditions(conditions, { [name]: value });
    writeUrlParameter(name, value);
    if (LAUNCH_CONDITIONS.includes(name)) relaunchApp();
  }

  return (
    <View style={[styles.window, isWide && styles.wideWindow]}>
      {IS_BROWSER && <PreviewStyles fontScale={conditionValues.fontScale} />}
      <DevControls values={conditionValues} isWide={isWide} onSelect={handleSelect} />
      <View id="phone" style={isWide ? styles.phoneColumn : styles.fullWindow}>
        {dependencies ? (
          <DiaryApp dependencies={dependencies} />
        ) : (
          <ActivityIndicator size="large" style={StyleSheet.absoluteFill} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: '#dfe3ea' },
  wideWindow: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: 16,
  },
  fullWindow: { flex: 1, overflow: 'hidden' },
  phoneColumn: {
    width: 390,
    height: '100%',
    maxHeight: 844,
    borderRadius: 24,
    overflow: 'hidden',
    boxShadow: '0 4px 24px rgba(22, 32, 42, 0.2)',
  },
});
