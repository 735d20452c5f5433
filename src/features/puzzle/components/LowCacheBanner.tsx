import { atom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { cachedCountAtom } from "../../../atoms/storedAtoms";
import { InlineBanner } from "../../../components/InlineBanner";
import { refillProblemAtom } from "../atoms/puzzleAtoms";

const LOW_CACHE = 3;

const dwindlingCountAtom = atom((get) =>
  get(refillProblemAtom) ? get(cachedCountAtom) : null,
);

/** Warns that extra puzzles are eating the ones needed to unlock. */
export function LowCacheBanner() {
  const { t } = useTranslation();
  const count = useAtomValue(dwindlingCountAtom);
  if (count === null || count > LOW_CACHE) return null;
  return (
    <InlineBanner
      tone="calm"
      text={t("puzzle.lowCache", { count })}
      testID="low-cache"
    />
  );
}
