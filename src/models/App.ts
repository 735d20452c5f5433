export interface NamedApp {
  packageName: string;
  label: string;
}

export interface InstalledApp extends NamedApp {
  iconUri: string | null;
}

export interface LockedApp extends NamedApp {
  locked: boolean;
  addedAt: number;
}
