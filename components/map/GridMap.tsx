import type { FC } from 'react';

import type { MapProps } from '@/core/dependencies/map';

export const GridMap: FC<MapProps> = () => null;
