import { atom } from "jotai";

import {
  appListingFailedAtom,
  installedAppsAtom,
  servicesAtom,
} from "../../../atoms/deviceAtoms";
import type { Store } from "../../../atoms/store";
import { matchInstalledApps } from "../../../core/storage/lockedApps";
import { sittingAtom } from "../../puzzle/atoms/puzzleAtoms";
import { closeSitting } from "../../puzzle/services/sitting";
import { changeLocks } from "../../unlock/services/lockChanges";

const listingAtom = atom(false);

export async function refreshInstalledApps(store: Store): Promise<void> {
  // One at a time, or an older listing could remove a newly locked app.
  if (store.get(listingAtom)) return;
  store.set(listingAtom, true);
  store.set(appListingFailedAtom, false);
  const { installedApps } = store.get(servicesAtom);
  const apps = await installedApps.list().catch(() => []);
  store.set(listingAtom, false);

  // No phone is without apps: an empty listing is a failed one.
  if (apps.length === 0) {
    store.set(appListingFailedAtom, true);
    return;
  }
  store.set(installedAppsAtom, apps);
  const wanted = store.get(sittingAtom)?.app?.packageName;
  if (wanted && !apps.some((app) => app.packageName === wanted))
    closeSitting(store);
  await changeLocks(store, (db, now) => matchInstalledApps(db, apps, now));
}
