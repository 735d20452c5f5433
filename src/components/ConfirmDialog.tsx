import { atom, useSetAtom } from "jotai";
import { useEffect } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Dialog, Portal } from "react-native-paper";

import { useBackPress } from "../hooks/useBackPress";
import { ActionButton } from "./ActionButton";
import { QuietText } from "./QuietText";

/** On Android, Paper does not hide what is behind a dialog from TalkBack. */
export const dialogOpenAtom = atom(false);

interface ConfirmDialogProps {
  title: string;
  detail: string;
  cancelLabel: string;
  confirmLabel: string;
  onClose: () => void;
  onConfirm: () => void;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { onClose, onConfirm } = props;
  const setOpen = useSetAtom(dialogOpenAtom);
  useBackPress(onClose);
  useEffect(() => {
    setOpen(true);
    return () => setOpen(false);
  }, [setOpen]);

  return (
    <Portal>
      <Dialog visible onDismiss={onClose} style={styles.dialog} testID="dialog">
        <ScrollView>
          <Dialog.Title style={styles.title}>{props.title}</Dialog.Title>
          <Dialog.Content>
            <QuietText>{props.detail}</QuietText>
          </Dialog.Content>
        </ScrollView>
        <Dialog.Actions style={styles.actions}>
          <ActionButton
            label={props.cancelLabel}
            onPress={onClose}
            testID="dialog-cancel"
          />
          <ActionButton
            label={props.confirmLabel}
            onPress={() => {
              onClose();
              onConfirm();
            }}
            testID="dialog-confirm"
          />
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: "86%",
    maxWidth: 420,
    maxHeight: "90%",
    alignSelf: "center",
  },
  title: { marginTop: 0 },
  actions: { flexWrap: "wrap" },
});
