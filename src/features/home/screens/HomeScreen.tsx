import { Page } from "../../../components/Page";
import { ActiveUnlocks } from "../components/ActiveUnlocks";
import { MasterSwitch } from "../components/MasterSwitch";
import { PermissionBanner } from "../components/PermissionBanner";
import { TodayCard } from "../components/TodayCard";

export function HomeScreen() {
  return (
    <Page>
      <PermissionBanner />
      <MasterSwitch />
      <TodayCard />
      <ActiveUnlocks />
    </Page>
  );
}
