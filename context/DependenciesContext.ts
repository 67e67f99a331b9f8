import { type ComponentType, createContext, type ReactElement } from 'react';

import type { ImageViewerProps } from '@/core/dependencies/imageViewer';
import type { MapProps } from '@/core/dependencies/map';
import type { ServiceDependencies } from '@/core/dependencies/serviceDependencies';

import { useRequiredContext } from './useRequiredContext';

/** Everything that differs between the phone, the dev entry point and the tests. */
export interface Dependencies extends ServiceDependencies {
  MapView: ComponentType<MapProps>;
  ImageViewer: ComponentType<ImageViewerProps<ReactElement>>;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
