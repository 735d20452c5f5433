import type { Page } from "@playwright/test";

export interface Spot {
  x: number;
  y: number;
}

/** Real input events, which pass through the browser's own hit testing. */
export interface Pointer {
  down(spot: Spot): Promise<unknown>;
  move(spot: Spot): Promise<unknown>;
  up(): Promise<unknown>;
}

export function createMouse({ mouse }: Page): Pointer {
  return {
    down: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
    move: ({ x, y }) => mouse.move(x, y),
    up: () => mouse.up(),
  };
}

export async function createFinger(page: Page) {
  const session = await page.context().newCDPSession(page);
  const send = (
    type: `touch${"Start" | "Move" | "End" | "Cancel"}`,
    spots: Spot[] = [],
  ) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: spots.map((spot, id) => ({ ...spot, id })),
    });
  return {
    down: (...spots: Spot[]) => send("touchStart", spots),
    move: (...spots: Spot[]) => send("touchMove", spots),
    up: () => send("touchEnd"),
    cancel: () => send("touchCancel"),
  };
}
