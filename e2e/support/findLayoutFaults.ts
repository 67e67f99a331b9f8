import type { Locator } from '@playwright/test';

/** Lists the visible texts that are cut off, leave their box, or lie over another text. */
export function findTextFaults(phone: Locator): Promise<string[]> {
  // This function runs in the page, so it declares everything that it uses.
  return phone.evaluate((root) => {
    const TOLERANCE_PX = 2;
    /** A glyph box is taller than its ink, so only its middle part must be free. */
    const INK_MARGIN_RATIO = 0.25;

    function getInkBoxes(node: Node) {
      const range = document.createRange();
      // Word by word, because a space at the end of a line hangs outside the line.
      const wordBoxes = [...node.textContent!.matchAll(/\S+/g)].flatMap((word) => {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        return [...range.getClientRects()];
      });
      return wordBoxes.map(({ left, right, top, bottom, height }) => ({
        left: left + TOLERANCE_PX,
        right: right - TOLERANCE_PX,
        top: top + height * INK_MARGIN_RATIO,
        bottom: bottom - height * INK_MARGIN_RATIO,
      }));
    }

    function listAncestors(element: Element): Element[] {
      return element === root ? [root] : [element, ...listAncestors(element.parentElement!)];
    }

    /** The elements that a text must stay inside: its ancestors, up to one that scrolls. */
    function listContainers(element: Element, overflow: 'overflowX' | 'overflowY') {
      const ancestors = listAncestors(element);
      const scrollerIndex = ancestors.findIndex(
        (ancestor) => getComputedStyle(ancestor)[overflow] === 'auto',
      );
      return ancestors
        .slice(0, scrollerIndex === -1 ? undefined : scrollerIndex)
        .map((ancestor) => ancestor.getBoundingClientRect())
        .filter((box) => box.width > 0 && box.height > 0);
    }

    /** Texts in different scroll views, or in a dialog and under it, are meant to overlap. */
    function getLayer(element: Element) {
      return listAncestors(element).find(
        (ancestor) =>
          ancestor.matches('[role=dialog], [aria-modal], [role=alert]') ||
          getComputedStyle(ancestor).overflow.includes('auto'),
      );
    }

    function isIntersecting(box, otherBox) {
      return (
        box.left < otherBox.right &&
        otherBox.left < box.right &&
        box.top < otherBox.bottom &&
        otherBox.top < box.bottom
      );
    }

    const texts = [
      ...root.querySelectorAll('[dir=auto]:not(input, textarea, [style*=material-community])'),
    ]
      .filter((element) =>
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
      )
      // A screen under another tab or an overlay is hidden from screen readers, not from layout.
      .filter((element) => !element.closest('[aria-hidden=true]:has([role=banner])'))
      .flatMap((element) =>
        [...element.childNodes]
          .filter((node) => node.nodeType === Node.TEXT_NODE)
          .map((node) => ({
            element,
            content: node.textContent,
            layer: getLayer(element),
            boxes: getInkBoxes(node),
          })),
      );

    return texts.flatMap(({ element, content, layer, boxes }, index) => {
      const isTooWide = listContainers(element, 'overflowX').some(({ left, right }) =>
        boxes.some((box) => box.left < left || box.right > right),
      );
      const isTooTall = listContainers(element, 'overflowY').some(({ top, bottom }) =>
        boxes.some((box) => box.top < top || box.bottom > bottom),
      );
      const coveringText = texts
        .slice(index + 1)
        .find(
          (other) =>
            other.layer === layer &&
            other.boxes.some((otherBox) => boxes.some((box) => isIntersecting(box, otherBox))),
        );

      if (isTooWide) return [`"${content}" overflows horizontally`];
      if (isTooTall) return [`"${content}" overflows vertically`];
      return coveringText ? [`"${content}" overlaps "${coveringText.content}"`] : [];
    });
  });
}

/** Lists the visible controls that have no label or a target under 48 × 48. */
export function findControlFaults(phone: Locator): Promise<string[]> {
  return phone.evaluate((root) => {
    const MIN_SIZE_PX = 47.5;
    // Seven columns of dates must fit even the narrowest screen.
    const minWidthPx = Math.min(MIN_SIZE_PX, Math.floor(root.clientWidth / 7));

    return [
      ...root.querySelectorAll(
        '[role=button], [role=radio], [role=checkbox], [role=tab], [role=link], input, textarea',
      ),
    ]
      .filter((control) => control.checkVisibility())
      .flatMap((control) => {
        const label = control.ariaLabel ?? control.textContent;
        const { width, height } = control.getBoundingClientRect();
        if (!/[\p{L}\p{N}]/u.test(label ?? '')) return [`a ${control.role} has no label`];
        return width < minWidthPx || height < MIN_SIZE_PX
          ? [`"${label}" is ${Math.round(width)} × ${Math.round(height)}`]
          : [];
      });
  });
}
