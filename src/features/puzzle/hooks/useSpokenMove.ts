import { useTranslation } from "react-i18next";

import { ROLES } from "../../../models/Chess";
import { givesCheck, givesMate, type Ply } from "../logic/rules";

/** Screen readers garble notation such as "Nxe5+", so they get it in words. */
export function useSpokenMove(): (ply: Ply) => string {
  const { t } = useTranslation();

  const action = ({ san, move: { from, to } }: Ply) => {
    if (san.startsWith("O-O-O")) return t("chess.spoken.castleLong");
    if (san.startsWith("O-O")) return t("chess.spoken.castleShort");
    const mover = ROLES.find((role) => san.startsWith(role.toUpperCase()));
    const role = t(`chess.role.${mover ?? "p"}`);
    const kind = san.includes("x") ? "capture" : "move";
    return t(`chess.spoken.${kind}`, { role, from, to });
  };

  return (ply) => {
    const { promotion } = ply.move;
    return [
      action(ply),
      promotion &&
        t("chess.spoken.promotion", { role: t(`chess.role.${promotion}`) }),
      givesCheck(ply) && t(`chess.spoken.${givesMate(ply) ? "mate" : "check"}`),
    ]
      .filter(Boolean)
      .join(", ");
  };
}
