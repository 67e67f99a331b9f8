import { Platform } from 'react-native';

import type { MapsApp } from '@/core/geo/mapsAppUrls';

/** The maps app that the phone ships with. */
export const SYSTEM_MAPS_APP: MapsApp = Platform.OS === 'ios' ? 'apple' : 'google';
