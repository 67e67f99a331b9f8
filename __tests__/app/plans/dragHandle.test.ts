import { fireEvent, screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureDetector } from 'react-native-gesture-handler';

import { createPlanDevice, launchOnPlan } from '../../support/plans/planActions';
import { simulateEvent } from '../../support/userActions';

function getList() {
  return screen.UNSAFE_getByType(DraggableFlatList);
}

function getScrollView() {
  return getList().findByType('RCTScrollView' as never);
}

/** Gesture Handler's test utilities cannot fire the touch events of the list's pan gesture. */
function getPanHandlers() {
  return getList().findByType(GestureDetector).props.gesture.handlers;
}

function touchFirstHandle() {
  return simulateEvent(() => {
    getPanHandlers().onTouchesDown();
    fireEvent(screen.getByText('1', { includeHiddenElements: true }), 'responderGrant');
  });
}

beforeEach(async () => {
  await launchOnPlan(await createPlanDevice());
});

it('disables scrolling while a handle is held', async () => {
  await touchFirstHandle();

  expect(getScrollView()).toHaveProp('scrollEnabled', false);
});

it('ends the drag when the scroll view takes the touch', async () => {
  await touchFirstHandle();

  await simulateEvent(() => getScrollView().props.onScrollBeginDrag({ nativeEvent: {} }));

  expect(getScrollView()).toHaveProp('scrollEnabled', true);
});

it('ends the drag of a tap that follows a pan over the page', async () => {
  await simulateEvent(() => getPanHandlers().onEnd({ translationY: -100 }));
  await touchFirstHandle();

  await simulateEvent(() => getPanHandlers().onTouchesUp());

  expect(getScrollView()).toHaveProp('scrollEnabled', true);
});
