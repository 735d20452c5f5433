import { atom } from "jotai";

import type { Services } from "../core/platform/types";
import type { InstalledApp } from "../models/App";
import type { PermissionState } from "../models/Permissions";
import { providedAtom } from "./store";

export const servicesAtom = providedAtom<Services>("Services");

export const foregroundAtom = atom(true);

/** Null until the first check. */
export const permissionsAtom = atom<PermissionState | null>(null);

/** Set when the service's notification asks for the Permissions screen. */
export const permissionsWantedAtom = atom(false);

/** Null until a listing has succeeded. */
export const installedAppsAtom = atom<InstalledApp[] | null>(null);
export const appListingFailedAtom = atom(false);
