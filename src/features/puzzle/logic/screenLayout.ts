const HEADER_HEIGHT = 56;
/** What the unlock choice needs, so that it never has to cover the board. */
const PANEL_HEIGHT = 200;
const PANEL_MIN_WIDTH = 300;
const PANEL_MAX_WIDTH = 560;
const BOARD_MAX_SIZE = 720;

interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface Screen {
  width: number;
  height: number;
  insets: { top: number; right: number; bottom: number; left: number };
  fontScale: number;
  pixelRatio: number;
}

/** Depends on the screen alone, so no text or button can move the board. */
export function layOutPuzzle(
  screen: Screen,
): Record<"header" | "board" | "panel", Box> {
  const { left, top, right, bottom } = screen.insets;
  const width = screen.width - left - right;
  const height = screen.height - top - bottom;
  const textScale = Math.max(screen.fontScale, 1);
  const headerHeight = Math.round(HEADER_HEIGHT * textScale);

  const stackedSize = Math.min(
    width,
    height - headerHeight - PANEL_HEIGHT * textScale,
  );
  const sideBySideSize = Math.min(height, width - PANEL_MIN_WIDTH);
  const room = Math.min(Math.max(stackedSize, sideBySideSize), BOARD_MAX_SIZE);
  // Whole pixels for each square keep the edges crisp.
  const grain = 8 / screen.pixelRatio;
  const size = Math.max(1, Math.floor(room / grain)) * grain;
  const centered = (start: number, space: number, length: number) =>
    Math.round(start + (space - length) / 2);

  if (sideBySideSize > stackedSize) {
    const columnWidth = Math.min(width - size, PANEL_MAX_WIDTH);
    const boardLeft = centered(left, width, size + columnWidth);
    const column = { left: boardLeft + size, width: columnWidth };
    return {
      header: { ...column, top, height: headerHeight },
      board: {
        left: boardLeft,
        top: centered(top, height, size),
        width: size,
        height: size,
      },
      panel: {
        ...column,
        top: top + headerHeight,
        height: height - headerHeight,
      },
    };
  }

  const columnWidth = Math.min(width, Math.max(size, PANEL_MAX_WIDTH));
  const column = {
    left: centered(left, width, columnWidth),
    width: columnWidth,
  };
  const boardTop = top + headerHeight;
  return {
    header: { ...column, top, height: headerHeight },
    board: {
      left: centered(left, width, size),
      top: boardTop,
      width: size,
      height: size,
    },
    panel: {
      ...column,
      top: boardTop + size,
      height: height - headerHeight - size,
    },
  };
}
