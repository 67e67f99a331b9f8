/** The props of the full-screen viewer. `Element` is React's element type. */
export interface ImageViewerProps<Element> {
  imageUris: string[];
  initialIndex: number;
  /** Renders the controls that lie over the top edge of the image at `imageIndex`. */
  renderHeader: (imageIndex: number) => Element;
  onClose: () => void;
}
