import { mkdirSync, readFileSync, writeFileSync } from "node:fs";

import { Resvg } from "@resvg/resvg-js";

import {
  ATLAS_COLUMNS,
  ATLAS_ROWS,
  atlasCell,
} from "../src/features/board/logic/atlas";
import { COLORS, ROLES } from "../src/models/Chess";

const OUTPUT = "src/generated";
const MIGRATIONS = "src/core/storage/migrations";
const SPRITE = "node_modules/cm-chessboard/assets/pieces/standard.svg";
const SPRITE_CELL = 40;
// Enough for a dragged piece on a dense phone screen.
const ATLAS_CELL_PIXELS = 256;

function renderPieceAtlas(): Buffer {
  const sprite = readFileSync(SPRITE, "utf8");
  const cells = COLORS.flatMap((color) =>
    ROLES.map((role) => {
      const { x, y } = atlasCell(`${color}${role}`);
      return `<use href="#${color}${role}" x="${x * SPRITE_CELL}" y="${y * SPRITE_CELL}"/>`;
    }),
  );
  const atlas = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${ATLAS_COLUMNS * SPRITE_CELL} ${ATLAS_ROWS * SPRITE_CELL}">
    <defs>${sprite.slice(sprite.indexOf("<svg"))}</defs>${cells.join("")}
  </svg>`;
  return new Resvg(atlas, {
    fitTo: { mode: "width", value: ATLAS_COLUMNS * ATLAS_CELL_PIXELS },
    font: { loadSystemFonts: false },
  })
    .render()
    .asPng();
}

/** Packs the SQL files into the object that Drizzle's migrator takes. */
function packMigrations(): string {
  const read = (name: string) => readFileSync(`${MIGRATIONS}/${name}`, "utf8");
  const journal = JSON.parse(read("meta/_journal.json")) as {
    entries: { tag: string }[];
  };
  const migrations = Object.fromEntries(
    journal.entries.map(({ tag }) => [
      `m${tag.slice(0, 4)}`,
      read(`${tag}.sql`),
    ]),
  );
  return JSON.stringify({ journal, migrations });
}

mkdirSync(OUTPUT, { recursive: true });
writeFileSync(`${OUTPUT}/pieces.png`, renderPieceAtlas());
writeFileSync(`${OUTPUT}/migrations.json`, packMigrations());
