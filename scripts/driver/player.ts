import { expect, type Page } from "@playwright/test";

import type { Pointer, Spot } from "./pointer";

/** Plays on the board as a person does. */
export class Player {
  readonly page: Page;
  readonly pointer: Pointer;

  constructor(page: Page, pointer: Pointer) {
    this.page = page;
    this.pointer = pointer;
  }

  square(name: string) {
    return this.page.getByTestId(`square-${name}`);
  }

  /** The offsets are in squares, from the centre. */
  async spot(name: string, right = 0, down = 0): Promise<Spot> {
    const box = await this.square(name).boundingBox();
    if (!box) throw new Error(`${name} is not on the screen`);
    return {
      x: box.x + box.width * (0.5 + right),
      y: box.y + box.height * (0.5 + down),
    };
  }

  async tap(name: string): Promise<void> {
    await this.pointer.down(await this.spot(name));
    await this.pointer.up();
  }

  async tapMove(uci: string): Promise<void> {
    await this.tap(uci.slice(0, 2));
    await this.tap(uci.slice(2, 4));
    if (uci[4]) await this.page.getByTestId(`promote-${uci[4]}`).click();
  }

  async glide(from: Spot, to: Spot, steps: number): Promise<void> {
    for (let step = 1; step <= steps; step++) {
      await this.pointer.move({
        x: from.x + ((to.x - from.x) * step) / steps,
        y: from.y + ((to.y - from.y) * step) / steps,
      });
    }
  }

  /** Drags a piece over a square and keeps hold of it. */
  async carry(uci: string): Promise<void> {
    const from = await this.spot(uci.slice(0, 2));
    await this.pointer.down(from);
    await this.glide(from, await this.spot(uci.slice(2, 4)), 3);
  }

  async dragMove(uci: string): Promise<void> {
    await this.carry(uci);
    await this.pointer.up();
  }

  expectHint(text: string): Promise<void> {
    return expect(this.page.getByTestId("move-hint")).toHaveText(text, {
      timeout: 20_000,
    });
  }

  async solve(solution: string[]): Promise<void> {
    for (const uci of solution.filter((_, index) => index % 2 === 0)) {
      await this.expectHint("Your move");
      await this.tapMove(uci);
    }
    await expect(this.page.getByTestId("move-detail")).toContainText("Solved");
  }

  rows<Row>(query: string): Promise<Row[]> {
    return this.page.evaluate(`window.phone.rows(${JSON.stringify(query)})`);
  }

  async shownPuzzle() {
    await this.expectHint("Your move");
    const [row] = await this.rows<{ fen: string; solution: string }>(
      `select fen, solution from attempts join puzzles on puzzleId = puzzles.id
       where result = 'inProgress'`,
    );
    if (!row) throw new Error("No attempt is open");
    return { fen: row.fen, solution: JSON.parse(row.solution) as string[] };
  }

  async solveShown(): Promise<void> {
    await this.solve((await this.shownPuzzle()).solution);
  }
}
