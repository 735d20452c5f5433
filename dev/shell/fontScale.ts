import { Dimensions } from "react-native";

import { TIGHT_FONT_SCALE } from "../../src/app/spacing";

// Where the app sets maxFontSizeMultiplier, which only a phone reads.
const TIGHT_PLACES = [
  "puzzle-header",
  "puzzle-actions",
  "move-hint",
  "sheet-grip",
  "promotion-sheet",
  "unlock-foot",
  "screen-title",
  "state-title",
]
  .map((testId) => `[data-testid=${testId}]`)
  .concat("[role=tablist]")
  .join();

/** Plays Android's font size setting, which browsers do not have. */
export function applyFontScale(fontScale: number): void {
  const tellLayout = () =>
    Object.assign(Dimensions.get("window"), { fontScale });
  tellLayout();
  Dimensions.addEventListener("change", tellLayout);

  const enlarge = () => {
    const texts = document.querySelectorAll<HTMLElement>(
      ".rookgate [dir]:not([data-enlarged])",
    );
    for (const text of texts) {
      text.dataset.enlarged = "";
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(text);
      if (!fontFamily.includes("Barlow")) continue;
      const limit = text.closest(TIGHT_PLACES) ? TIGHT_FONT_SCALE : Infinity;
      const scale = Math.min(fontScale, limit);
      text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      text.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  };
  new MutationObserver(enlarge).observe(document, {
    childList: true,
    subtree: true,
  });
}
