import { ImageManipulator } from 'expo-image-manipulator';

import { imageEncoder } from '@/device/imageEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockManipulator() {
  const image = {
    width: 3000,
    height: 4000,
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/b.jpg', width: 1920, height: 2560 })),
    release: jest.fn(),
  };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

function encodeJpeg(getResizeTarget = () => ({ height: 2560 })) {
  return imageEncoder.encodeJpeg('file:///cache/a.heic', { quality: 0.8, getResizeTarget });
}

it('returns the URI and size of the saved file', async () => {
  mockManipulator();

  expect(await encodeJpeg()).toEqual({ uri: 'file:///cache/b.jpg', width: 1920, height: 2560 });
});

it('passes the decoded size to getResizeTarget', async () => {
  mockManipulator();
  const getResizeTarget = jest.fn(() => null);

  await encodeJpeg(getResizeTarget);

  expect(getResizeTarget).toHaveBeenCalledWith({ width: 3000, height: 4000 });
});

it('resizes by one side only', async () => {
  const { context } = mockManipulator();

  await encodeJpeg();

  expect(context.resize.mock.calls).toEqual([[{ height: 2560 }]]);
});

it('does not resize without a target', async () => {
  const { context } = mockManipulator();

  await encodeJpeg(() => null);

  expect(context.resize).not.toHaveBeenCalled();
});

it('converts to JPEG even without a resize', async () => {
  const { image } = mockManipulator();

  await encodeJpeg(() => null);

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it('releases the context and both rendered images when saving fails', async () => {
  const { context, image } = mockManipulator();
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(encodeJpeg()).rejects.toThrow('ENOSPC');

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(2);
});

it('releases the context when decoding fails', async () => {
  const { context } = mockManipulator();
  context.renderAsync.mockRejectedValue(new Error('Corrupted image data'));

  await expect(encodeJpeg()).rejects.toThrow('Corrupted image data');

  expect(context.release).toHaveBeenCalledTimes(1);
});
