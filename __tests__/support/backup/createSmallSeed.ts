import { createPlan, createPlanStop } from '@/core/plans/plan';
import { buildSeed } from '@/dev/seeds/buildSeed';

/** Returns 2 plots, 1 visit, 2 photos, 2 deed scans, and 1 plan with 2 stops. */
export function createSmallSeed() {
  const createdAt = '2025-03-01T03:00:00.000Z';
  return buildSeed(
    [
      {
        name: 'Rice terrace',
        visits: [{ rating: 4, photos: ['paddy1'] }],
        photos: ['paddy2'],
        deedScans: ['deedPage1', 'deedPage2'],
      },
      { name: 'Orchard' },
    ],
    {
      plans: [createPlan({ id: 'plan-1', name: 'Saturday', plannedFor: null, createdAt })],
      planStops: [
        createPlanStop({ id: 'stop-1', planId: 'plan-1', plotId: 'plot-1', order: 0 }),
        createPlanStop({ id: 'stop-2', planId: 'plan-1', plotId: 'plot-2', order: 1 }),
      ],
    },
  );
}
