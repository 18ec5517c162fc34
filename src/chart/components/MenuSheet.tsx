import { router } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Bookmark from "lucide-react-native/icons/bookmark";
import CircleUser from "lucide-react-native/icons/circle-user";
import Compass from "lucide-react-native/icons/compass";
import Download from "lucide-react-native/icons/download";
import Info from "lucide-react-native/icons/info";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import Route from "lucide-react-native/icons/route";
import Settings from "lucide-react-native/icons/settings";
import Sparkles from "lucide-react-native/icons/sparkles";

import { DiscoverSheet } from "@/discover/components/DiscoverSheet";
import { openRoutePlanner } from "@/routes/openRoutePlanner";
import { ActionTiles } from "@/ui/ActionTiles";
import { RowGroup } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";
import { closeAllSheets, openSheet } from "@/ui/sheets";

function openScreen(path: string): void {
  closeAllSheets();
  router.push(path);
}

export function MenuSheet() {
  return (
    <Sheet title="Leadline">
      <ActionTiles
        actions={[
          { label: "Saved", icon: Bookmark, onPress: () => openScreen("/lists") },
          { label: "Plan a route", icon: Route, onPress: () => openRoutePlanner() },
          { label: "Discover", icon: Compass, onPress: () => openSheet(<DiscoverSheet />) },
        ]}
      />
      <RowGroup>
        <Row hasChevron icon={Download} title="Offline charts" onPress={() => openScreen("/offline")} />
        <Row hasChevron icon={MonitorSmartphone} title="Chartplotters" onPress={() => openScreen("/devices")} />
        <Row hasChevron icon={ArrowLeftRight} title="Import and export" onPress={() => openScreen("/import")} />
      </RowGroup>
      <RowGroup>
        <Row hasChevron icon={Sparkles} title="Premium" onPress={() => openScreen("/paywall")} />
        <Row hasChevron icon={CircleUser} title="Account" onPress={() => openScreen("/account")} />
        <Row hasChevron icon={Settings} title="Settings" onPress={() => openScreen("/settings")} />
        <Row hasChevron icon={Info} title="About" onPress={() => openScreen("/about")} />
      </RowGroup>
    </Sheet>
  );
}
