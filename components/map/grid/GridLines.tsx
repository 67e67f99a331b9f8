import type { ReactElement } from 'react';
import { G, Path, Text as SvgText } from 'react-native-svg';

import { MAP_FONT_FAMILY } from '@/constants/mapShapes';
import type { Camera, Size } from '@/core/geo/camera';
import { getGraticule, type Graticule, type GridLine } from '@/core/geo/getGraticule';

import { useMapColors } from './useMapColors';

const CROSS_RADIUS = 4.5;
const LABEL_FONT_SIZE = 10;
const LABEL_GAP = 4;
/** The distance from each edge within which a label would be cut off or meet another element. */
const LABEL_MARGIN = { top: 32, right: 52, bottom: 44 };

export interface GridLinesProps {
  camera: Camera;
  size: Size;
  /** The height of the buttons that cover the top of the left edge. */
  topInset?: number;
}

function isMajorLine({ label }: GridLine): boolean {
  return label !== null;
}

function formatLinePath({ meridians, parallels }: Graticule, { width, height }: Size): string {
  return [
    ...meridians.map(({ offset }) => `M${offset} 0V${height}`),
    ...parallels.map(({ offset }) => `M0 ${offset}H${width}`),
  ].join('');
}

function formatCrossPath({ meridians, parallels }: Graticule): string {
  return meridians
    .flatMap(({ offset: x }) =>
      parallels.map(
        ({ offset: y }) =>
          `M${x - CROSS_RADIUS} ${y}H${x + CROSS_RADIUS}M${x} ${y - CROSS_RADIUS}V${y + CROSS_RADIUS}`,
      ),
    )
    .join('');
}

export function GridLines({ camera, size, topInset = 0 }: GridLinesProps): ReactElement {
  const colors = useMapColors();
  const graticule = getGraticule(camera, size);
  const meridians = graticule.meridians.filter(isMajorLine);
  const parallels = graticule.parallels.filter(isMajorLine);
  const labels = [
    ...meridians
      .filter(({ offset }) => offset < size.width - LABEL_MARGIN.right)
      .map(({ offset, label }) => ({ x: offset + LABEL_GAP, y: LABEL_FONT_SIZE + 1, label })),
    ...parallels
      .filter(
        ({ offset }) =>
          offset > topInset + LABEL_MARGIN.top && offset < size.height - LABEL_MARGIN.bottom,
      )
      .map(({ offset, label }) => ({ x: LABEL_GAP, y: offset - LABEL_GAP, label })),
  ];

  return (
    <>
      {/* The half-pixel offset centres each line on a pixel, which keeps it sharp. */}
      <G fill="none" transform="translate(0.5 0.5)">
        <Path d={formatLinePath(graticule, size)} stroke={colors.minorLine} />
        <Path d={formatLinePath({ meridians, parallels }, size)} stroke={colors.majorLine} />
        <Path d={formatCrossPath({ meridians, parallels })} stroke={colors.intersection} />
      </G>
      <G fill={colors.label} fontFamily={MAP_FONT_FAMILY} fontSize={LABEL_FONT_SIZE}>
        {labels.map(({ x, y, label }, index) => (
          <SvgText key={index} x={x} y={y}>
            {label}
          </SvgText>
        ))}
      </G>
    </>
  );
}
