import { groupPlans } from '@/core/plans/planSchedule';

const DATES = ['2027-01-01', null, '2027-02-01', '2027-01-05', '2027-01-06'];
const PLANS = DATES.map((plannedFor) => ({ plannedFor }));

it('lists upcoming plans from today onwards, then the plans without a date', () => {
  const { upcomingPlans } = groupPlans(PLANS, '2027-01-06');

  expect(upcomingPlans.map((plan) => plan.plannedFor)).toEqual(['2027-01-06', '2027-02-01', null]);
});

it('lists past plans from the most recent', () => {
  const { pastPlans } = groupPlans(PLANS, '2027-01-06');

  expect(pastPlans.map((plan) => plan.plannedFor)).toEqual(['2027-01-05', '2027-01-01']);
});
