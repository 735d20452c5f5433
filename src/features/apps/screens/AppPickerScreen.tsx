import { useFocusEffect } from "@react-navigation/native";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton, Searchbar } from "react-native-paper";

import { corner, spacing, TOUCH_TARGET } from "../../../app/spacing";
import { PageColumn } from "../../../components/Page";
import { useAction } from "../../../hooks/useAction";
import { AppList } from "../components/AppList";
import { refreshInstalledApps } from "../services/appListing";

export function AppPickerScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  // Typing never waits for the list.
  const listedQuery = useDeferredValue(query);
  useFocusEffect(useAction(refreshInstalledApps));

  return (
    <PageColumn>
      <Searchbar
        value={query}
        onChangeText={setQuery}
        placeholder={t("apps.search")}
        accessibilityLabel={t("apps.search")}
        searchAccessibilityLabel={t("apps.searchIcon")}
        autoCorrect={false}
        autoCapitalize="none"
        right={() =>
          query !== "" && (
            <IconButton
              icon="close"
              onPress={() => setQuery("")}
              style={styles.clear}
              accessibilityLabel={t("apps.clearSearch")}
              testID="apps-search-clear"
            />
          )
        }
        style={styles.search}
        testID="apps-search"
      />
      <AppList query={listedQuery} />
    </PageColumn>
  );
}

const styles = StyleSheet.create({
  search: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: corner.card,
  },
  clear: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: spacing.xs },
});
