import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAP_CONTROL_SHADOW } from '@/constants/mapColors';

import { Card } from '../Card';

/** The raised surface of the buttons that lie over a map. */
export function MapControlCard({ children }: PropsWithChildren): ReactElement {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { alignSelf: 'flex-start', boxShadow: MAP_CONTROL_SHADOW },
});
