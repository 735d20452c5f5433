import { atom, useAtomValue } from "jotai";
import { memo, useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, useWindowDimensions } from "react-native";

import {
  appListingFailedAtom,
  installedAppsAtom,
} from "../../../atoms/deviceAtoms";
import { lockedAppsAtom } from "../../../atoms/storedAtoms";
import { ActionButton } from "../../../components/ActionButton";
import { StateMessage } from "../../../components/StateMessage";
import { useAction } from "../../../hooks/useAction";
import { setAppLocked } from "../../unlock/services/lockChanges";
import { indexApps, type ListedApp, searchApps } from "../logic/appSearch";
import { refreshInstalledApps } from "../services/appListing";
import { AppRow } from "./AppRow";

const ROW_HEIGHT = 60;

const indexedAppsAtom = atom((get) => {
  const apps = get(installedAppsAtom);
  return apps && indexApps(apps);
});
const lockedPackagesAtom = atom(
  (get) => new Set(get(lockedAppsAtom).map((app) => app.packageName)),
);

interface AppListProps {
  query: string;
}

export const AppList = memo(function AppList({ query }: AppListProps) {
  const { t } = useTranslation();
  const apps = useAtomValue(indexedAppsAtom);
  const failed = useAtomValue(appListingFailedAtom);
  const locked = useAtomValue(lockedPackagesAtom);
  const toggle = useAction(setAppLocked);
  const refresh = useAction(refreshInstalledApps);
  const height = Math.round(
    ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale),
  );
  const renderRow = useCallback(
    ({ item }: { item: ListedApp }) => (
      <AppRow
        app={item}
        locked={locked.has(item.packageName)}
        height={height}
        onToggle={toggle}
      />
    ),
    [locked, height, toggle],
  );
  const list = useRef<FlatList<ListedApp>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  if (!apps && !failed) return <StateMessage title={t("apps.loading")} />;
  if (!apps) {
    return (
      <StateMessage
        icon="alert-circle"
        title={t("apps.failed")}
        detail={t("apps.failedDetail")}
      >
        <ActionButton
          mode="contained"
          label={t("common.retry")}
          onPress={refresh}
          testID="apps-retry"
        />
      </StateMessage>
    );
  }

  const matches = searchApps(apps, query);
  if (matches.length === 0) {
    return (
      <StateMessage
        icon="magnify"
        title={t("apps.noMatch")}
        detail={t("apps.noMatchDetail")}
      />
    );
  }
  return (
    <FlatList
      ref={list}
      data={matches}
      keyExtractor={(app) => app.packageName}
      renderItem={renderRow}
      getItemLayout={(_, index) => ({
        index,
        length: height,
        offset: height * index,
      })}
      // While typing, rows off the screen would be built only to be thrown away.
      windowSize={query ? 3 : 5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      testID="apps-list"
    />
  );
});
