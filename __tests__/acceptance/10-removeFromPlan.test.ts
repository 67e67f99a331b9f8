import { fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { listStopNames } from '../support/plans/planActions';
import { createPlanSeed } from '../support/plans/planFixtures';
import { renderApp } from '../support/renderApp';
import { pressButton, pressControl, simulateEvent } from '../support/userActions';

// Jest has no layout. With this measurement, the swipe action is as wide as the row.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: () => ({ pageX: 0 }),
}));

const ROW_WIDTH = 360;

async function swipePlanRow(translationX: number) {
  const row = screen.getByRole('button', { name: /^Plan A/ });
  fireEvent(row, 'layout', { nativeEvent: { layout: { width: ROW_WIDTH } } });
  const [panDetector] = screen.UNSAFE_getByType(ReanimatedSwipeable).findAllByType(GestureDetector);
  await simulateEvent(() =>
    fireGestureHandler(panDetector!.props.gesture, [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: translationX / 2 },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}

async function openPlanFromList() {
  await pressButton('Back');
  await pressControl('tab', 'Plans');
  await pressButton(/^Plan A/);
}

beforeEach(async () => {
  await renderApp({ seed: createPlanSeed() });
  await pressButton(/^Near/);
});

it('removes the plot from the plan after a swipe and a confirmation', async () => {
  await swipePlanRow(-300);
  await pressButton('Remove');

  await openPlanFromList();
  expect(listStopNames()).toEqual(['Far', 'Middle']);
});

it('keeps the plot in the plan when the confirmation is cancelled', async () => {
  await swipePlanRow(-300);
  await pressButton('Cancel');

  await openPlanFromList();
  expect(listStopNames()).toEqual(['Far', 'Near', 'Middle']);
});

it('ignores a short swipe', async () => {
  await swipePlanRow(-20);

  expect(screen.queryByText('Remove from “Plan A”?')).toBeNull();
});
