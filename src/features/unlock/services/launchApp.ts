import { servicesAtom } from "../../../atoms/deviceAtoms";
import type { Store } from "../../../atoms/store";
import { noticeAtom } from "../../../atoms/troubleAtoms";
import { i18n } from "../../../core/i18n";
import type { NamedApp } from "../../../models/App";
import { closeSitting } from "../../puzzle/services/sitting";

/** Leaves Home behind, which is where the user stays if the launch fails. */
export async function launchApp(store: Store, app: NamedApp): Promise<void> {
  closeSitting(store);
  try {
    await store.get(servicesAtom).installedApps.launch(app.packageName);
  } catch {
    store.set(noticeAtom, i18n.t("unlock.launchFailed", { app: app.label }));
  }
}
