import { useAtom } from "jotai";
import { Snackbar } from "react-native-paper";

import { noticeAtom } from "../atoms/troubleAtoms";

interface NoticeSnackbarProps {
  bottom: number;
}

export function NoticeSnackbar({ bottom }: NoticeSnackbarProps) {
  const [notice, setNotice] = useAtom(noticeAtom);
  if (notice === null) return null;
  return (
    <Snackbar
      key={notice}
      visible
      onDismiss={() => setNotice(null)}
      wrapperStyle={{ bottom }}
      testID="notice"
    >
      {notice}
    </Snackbar>
  );
}
