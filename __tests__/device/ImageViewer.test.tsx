import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Image, Modal, Text, VirtualizedList } from 'react-native';

import { ImageViewer } from '@/device/ImageViewer';

const IMAGE_URIS = ['file:///a.jpg', 'file:///b.jpg', 'file:///c.jpg'];

function createViewer(props) {
  return (
    <ImageViewer
      imageUris={IMAGE_URIS}
      initialIndex={1}
      renderHeader={(imageIndex) => <Text>Header {imageIndex}</Text>}
      onClose={jest.fn()}
      {...props}
    />
  );
}

function flushUpdates() {
  return act(() => jest.runOnlyPendingTimersAsync());
}

async function renderViewer(props = {}) {
  render(createViewer(props));
  await flushUpdates();
}

async function rerenderViewer(props = {}) {
  screen.rerender(createViewer(props));
  await flushUpdates();
}

function swipeToImage(imageIndex) {
  fireEvent(screen.UNSAFE_getByType(VirtualizedList), 'momentumScrollEnd', {
    nativeEvent: { contentOffset: { x: imageIndex * Dimensions.get('screen').width } },
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .spyOn(Image, 'getSizeWithHeaders')
    .mockImplementation((uri, headers, onSuccess) => onSuccess(2560, 1920));
});

it('shows the image at initialIndex', async () => {
  await renderViewer();

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: 'file:///b.jpg' });
});

it('renders the header of the image that the user swipes to', async () => {
  await renderViewer();

  swipeToImage(2);

  expect(screen.getByText('Header 2')).toBeOnTheScreen();
});

it('keeps the header mounted when renderHeader changes', async () => {
  await renderViewer();
  const header = screen.getByText('Header 1');

  await rerenderViewer();

  expect(header).toBeOnTheScreen();
});

it('renders the header of the previous image when the last image is removed', async () => {
  await renderViewer();
  swipeToImage(2);

  await rerenderViewer({ imageUris: IMAGE_URIS.slice(0, 2) });

  expect(screen.getByText('Header 1')).toBeOnTheScreen();
});

it('shows the last image when initialIndex is out of range', async () => {
  await renderViewer({ initialIndex: 3 });

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: 'file:///c.jpg' });
});

it('renders nothing without images', async () => {
  await renderViewer({ imageUris: [] });

  expect(screen.toJSON()).toBeNull();
});

it('closes on the Android back button', async () => {
  const onClose = jest.fn();
  await renderViewer({ onClose });

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});
