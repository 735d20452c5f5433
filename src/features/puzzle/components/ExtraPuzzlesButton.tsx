import { useTranslation } from "react-i18next";

import { ActionButton } from "../../../components/ActionButton";
import { useAction } from "../../../hooks/useAction";
import { openExtraPuzzle } from "../services/sitting";

interface ExtraPuzzlesButtonProps {
  testID: string;
}

export function ExtraPuzzlesButton({ testID }: ExtraPuzzlesButtonProps) {
  const { t } = useTranslation();
  const open = useAction(openExtraPuzzle);
  return (
    <ActionButton
      mode="contained"
      icon="chess-rook"
      label={t("home.extraPuzzles")}
      onPress={open}
      testID={testID}
    />
  );
}
