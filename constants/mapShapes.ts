import type { MapMarker } from '@/core/dependencies/map';
import type { Size } from '@/core/geo/camera';
import type { Point } from '@/core/geo/mercator';

import { MIN_TOUCH_TARGET } from './layout';
import type { MapColors } from './mapColors';

export const CAMERA_ANIMATION_MS = 300;
/** Fits the buttons and the scale bar of an interactive map. */
export const MIN_MAP_HEIGHT = 190;
export const ROUTE_WIDTH = 4;
export const ROUTE_DASH_PATTERN = [9, 7];
/** For the digits that are drawn on a map. */
export const MAP_FONT_FAMILY = 'System, sans-serif';

/** Each shape is drawn in a square of this size, which is also its touch target. */
const BOX_SIZE = MIN_TOUCH_TARGET;
const CENTRE = BOX_SIZE / 2;
const SELECTED_SCALE = 1.375;
const PIN_TIP_Y = 44;
const PIN_PATH = `M24 ${PIN_TIP_Y}C18.5 37 11 29.5 11 22a13 13 0 0 1 26 0c0 7.5-7.5 15-13 22Z`;

/** An SVG document, so that the Google map and the grid map draw the same shape. */
export interface MarkerShape extends Size {
  xml: string;
  /** The point that lies on the coordinates, in fractions of the width and height. */
  anchor: Point;
}

function createShape(elements: string[], anchorY: number, isSelected = false): MarkerShape {
  const size = BOX_SIZE * (isSelected ? SELECTED_SCALE : 1);
  return {
    xml: `<svg viewBox="0 0 ${BOX_SIZE} ${BOX_SIZE}">${elements.join('')}</svg>`,
    width: size,
    height: size,
    anchor: { x: 0.5, y: anchorY / BOX_SIZE },
  };
}

function drawDisc(radius: number, color: string, opacity = 1, centreY = CENTRE): string {
  return `<circle cx="${CENTRE}" cy="${centreY}" r="${radius}" fill="${color}" opacity="${opacity}"/>`;
}

function drawPin(color: string, colors: MapColors): string[] {
  return [
    `<ellipse cx="${CENTRE}" cy="${PIN_TIP_Y}" rx="6" ry="2.4" fill="${colors.shadow}" opacity="0.2"/>`,
    `<path d="${PIN_PATH}" fill="${color}" stroke="${colors.onMarker}" stroke-width="1.6" stroke-linejoin="round"/>`,
    drawDisc(4.8, colors.onMarker, 1, 22),
  ];
}

function drawNumberedDisc(text: string, radius: number, colors: MapColors): string[] {
  const fontSize = text.length > 3 ? 12 : 14;
  const baselineY = CENTRE + fontSize * 0.36;
  return [
    drawDisc(radius + 3, colors.shadow, 0.12, CENTRE + 1),
    drawDisc(radius + 2.5, colors.onMarker),
    drawDisc(radius, colors.marker),
    `<text x="${CENTRE}" y="${baselineY}" text-anchor="middle" font-family="${MAP_FONT_FAMILY}" font-size="${fontSize}" font-weight="bold" fill="${colors.onMarker}">${text}</text>`,
  ];
}

export function getMarkerShape(
  { kind, text = '', isSelected }: MapMarker,
  colors: MapColors,
): MarkerShape {
  if (kind === 'plot' || kind === 'draft') {
    const color = kind === 'draft' ? colors.draftMarker : colors.marker;
    return createShape(drawPin(color, colors), PIN_TIP_Y, isSelected);
  }
  const radius = kind === 'stop' ? 12.5 : Math.min(14 + 2 * text.length, 20);
  return createShape(drawNumberedDisc(text, radius, colors), CENTRE, isSelected);
}

export function getUserShape(colors: MapColors): MarkerShape {
  return createShape(
    [drawDisc(19, colors.user, 0.22), drawDisc(8.5, colors.userOutline), drawDisc(6, colors.user)],
    CENTRE,
  );
}
