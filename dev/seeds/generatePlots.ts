import { ASPECTS, SLOPES, SOILS } from '@/core/plots/plot';
import { createSeededRandom } from '@/core/routing/createSeededRandom';
import { RATINGS, WEATHER_CONDITIONS } from '@/core/visits/visit';

import type { PlotOutline } from './buildSeed';
import { getSamplePhotoName } from './seed';

const VISITS_PER_PLOT = 5;
const FIRST_CREATED_AT_MS = Date.UTC(2024, 0, 1);
const CREATION_INTERVAL_MS = 8 * 60 * 60_000;
const DISTRICTS = ['Mae Rim', 'San Sai', 'Doi Saket', 'Hang Dong', 'แม่แตง', 'สันกำแพง', 'สารภี'];
const LAND_USES = ['rice field', 'longan orchard', 'hillside', 'riverside', 'ที่นา', 'สวนลำไย'];
const REMARKS = [
  'Quiet at noon. The power line reaches the corner post.',
  'The low corner holds water after rain, but the track is fine.',
  'Good view to the east. Ask who owns the access track.',
  'ติดถนนคอนกรีต มีไฟฟ้าและน้ำประปาผ่านหน้าที่ดิน',
  'วิวภูเขาสวย แต่ต้องถมดินเพิ่มประมาณหนึ่งเมตร',
];

/** Generates the same plots around Chiang Mai on every call. */
export function generatePlots(plotCount: number, photosPerPlot: number): PlotOutline[] {
  const getRandomFraction = createSeededRandom(1);

  function getRandomInteger(limit: number): number {
    return Math.floor(getRandomFraction() * limit);
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[getRandomInteger(items.length)]!;
  }

  return Array.from({ length: plotCount }, (_plot, plotIndex) => {
    const photos = Array.from({ length: photosPerPlot }, (_photo, photoIndex) =>
      getSamplePhotoName(plotIndex + photoIndex),
    );
    return {
      name: `${pickItem(DISTRICTS)} ${pickItem(LAND_USES)} ${plotIndex + 1}`,
      lat: 18.3 + getRandomFraction(),
      lng: 98.5 + getRandomFraction(),
      areaSqM: 400 + 4 * getRandomInteger(6000),
      price: 10_000 * (30 + getRandomInteger(1500)),
      aspect: pickItem(ASPECTS),
      slope: pickItem(SLOPES),
      soil: pickItem(SOILS),
      notes: pickItem(REMARKS),
      createdAt: new Date(FIRST_CREATED_AT_MS + plotIndex * CREATION_INTERVAL_MS).toISOString(),
      visits: Array.from({ length: VISITS_PER_PLOT }, (_visit, visitIndex) => ({
        rating: pickItem(RATINGS),
        weather: pickItem(WEATHER_CONDITIONS),
        thoughts: pickItem(REMARKS),
        photos: photos.filter((_name, photoIndex) => photoIndex % VISITS_PER_PLOT === visitIndex),
      })),
    };
  });
}
