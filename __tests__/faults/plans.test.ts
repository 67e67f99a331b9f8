import { describeFaults } from './support/describeFaults';
import { createPlanSeed, USER_POSITION } from '../support/plans/planFixtures';

const seed = createPlanSeed();

describeFaults('creating a plan with stops', {
  seed,
  runOperation: ({ planService }) =>
    planService.addPlan({ name: 'Sunday', plannedFor: null }, ['near', 'far']),
});

describeFaults('reordering the stops by hand', {
  seed,
  runOperation: ({ planService }) => planService.setStopOrder('plan-1', ['middle', 'far', 'near']),
});

describeFaults('ordering the stops by driving time', {
  seed,
  prepareInput: ({ planService }) => planService.getPlanDetail('plan-1'),
  runOperation: ({ planRouteService }, plan) => planRouteService.orderStops(plan, USER_POSITION),
});
