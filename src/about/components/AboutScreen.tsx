import { ChartTerms } from "@/about/components/ChartTerms";
import { Logo } from "@/about/components/Logo";
import { openLink } from "@/about/openLink";
import { getServices } from "@/platform/services";
import { RowGroup } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";

const CREDITS = [
  { title: "Charts", subtitle: "NOAA Office of Coast Survey", url: "https://www.charts.noaa.gov/ENCs/ENCs.shtml" },
  {
    title: "Fuel, shops and ramps",
    subtitle: "© OpenStreetMap contributors, ODbL",
    url: "https://www.openstreetmap.org/copyright",
  },
  {
    title: "World overview",
    subtitle: "Natural Earth, NOAA ETOPO5, GeoNames (CC BY 4.0) and sea-ports",
    url: "https://www.naturalearthdata.com",
  },
  { title: "Forecasts", subtitle: "NOAA NCEP: GFS and GFS-Wave", url: "https://www.ncep.noaa.gov" },
  {
    title: "Tide stations",
    subtitle: "NOAA CO-OPS, through the Neaps tide database",
    url: "https://github.com/openwatersio/tide-database",
  },
  { title: "Chart drawing", subtitle: "MapLibre GL JS", url: "https://maplibre.org" },
  { title: "Icons", subtitle: "Lucide", url: "https://lucide.dev" },
];

export function AboutScreen() {
  return (
    <Screen title="About" backLabel="Chart">
      <RowGroup>
        <Row leading={<Logo size={48} />} title="Leadline" subtitle={`Version ${getServices().system.appVersion}`} />
      </RowGroup>
      <ChartTerms />
      <RowGroup title="Credits">
        {CREDITS.map(({ title, subtitle, url }) => (
          <Row key={title} hasChevron title={title} subtitle={subtitle} onPress={() => openLink(url)} />
        ))}
      </RowGroup>
    </Screen>
  );
}
