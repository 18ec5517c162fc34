import ExternalLink from "lucide-react-native/icons/external-link";
import FileClock from "lucide-react-native/icons/file-clock";
import Scale from "lucide-react-native/icons/scale";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { openLink } from "@/about/openLink";
import { RowGroup } from "@/ui/Card";
import { Row } from "@/ui/Row";

const USER_AGREEMENT_URL = "https://www.charts.noaa.gov/ENCs/ENC_Agreement.shtml";

export function ChartTerms() {
  return (
    <RowGroup>
      <Row
        icon={TriangleAlert}
        title="Not for primary navigation"
        subtitle="Keep a lookout, and check every route and depth yourself. A phone can lose GPS or power."
      />
      <Row
        icon={FileClock}
        title="Charts can be out of date"
        subtitle="Many depths come from old surveys, and shoals and buoys move."
      />
      <Row
        icon={Scale}
        title="Made from NOAA charts"
        subtitle="They come from NOAA’s Office of Coast Survey, but are not official NOAA charts and don’t meet chart carriage rules."
      />
      <Row
        icon={ExternalLink}
        color="accent"
        title="Read NOAA’s user agreement"
        onPress={() => openLink(USER_AGREEMENT_URL)}
      />
    </RowGroup>
  );
}
