import { StatusBar } from 'expo-status-bar';
import { createContext, type ReactElement, useContext, useMemo } from 'react';
import ImageViewing from 'react-native-image-viewing';

import type { ImageViewerProps } from '@/core/dependencies/imageViewer';

interface ViewerHeaderProps {
  imageIndex: number;
}

// The library takes the header as a component type. An inline component would remount on every
// render and lose its state, so a fixed one reads the viewer's props from this context.
const ViewerPropsContext = createContext<ImageViewerProps<ReactElement> | null>(null);

function ViewerHeader({ imageIndex }: ViewerHeaderProps): ReactElement | undefined {
  const viewerProps = useContext(ViewerPropsContext);
  // The library updates `imageIndex` only on a swipe, so removing the last image leaves it too high.
  return viewerProps?.renderHeader(Math.min(imageIndex, viewerProps.imageUris.length - 1));
}

export function ImageViewer(props: ImageViewerProps<ReactElement>): ReactElement {
  const { imageUris, initialIndex, onClose } = props;
  const images = useMemo(() => imageUris.map((uri) => ({ uri })), [imageUris]);

  return (
    <ViewerPropsContext value={props}>
      <StatusBar style="light" />
      <ImageViewing
        visible={images.length > 0}
        images={images}
        imageIndex={Math.min(initialIndex, images.length - 1)}
        HeaderComponent={ViewerHeader}
        onRequestClose={onClose}
      />
    </ViewerPropsContext>
  );
}
