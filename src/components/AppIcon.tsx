import { Image } from "expo-image";
import { atom, useAtomValue } from "jotai";

import { installedAppsAtom } from "../atoms/deviceAtoms";
import { Glyph } from "./Glyph";

const SIZE = 40;

const iconUrisAtom = atom(
  (get) =>
    new Map(
      get(installedAppsAtom)?.map((app) => [app.packageName, app.iconUri]),
    ),
);

interface AppIconProps {
  packageName: string;
}

export function AppIcon({ packageName }: AppIconProps) {
  const uri = useAtomValue(iconUrisAtom).get(packageName);
  if (!uri) return <Glyph name="square-rounded-outline" size={SIZE} />;
  return (
    <Image
      source={uri}
      recyclingKey={packageName}
      cachePolicy="memory"
      accessibilityLabel=""
      style={{ width: SIZE, height: SIZE }}
    />
  );
}
