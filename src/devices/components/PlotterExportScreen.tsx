import type { DeviceProps } from "@/devices/components/withDevice";
import { ExportScreen } from "@/gpx/components/ExportScreen";
import { Notice } from "@/ui/Notice";

export function PlotterExportScreen({ device: { model, gpxLimits } }: DeviceProps) {
  const { waypointNameLength, routePointCount, trackPointCount } = gpxLimits;
  return (
    <ExportScreen subtitle={`For ${model}`} limits={gpxLimits}>
      <Notice
        title="Shaped to fit this plotter"
        detail={
          `Waypoint names are kept to ${waypointNameLength} characters. Routes over ${routePointCount} points and tracks ` +
          `over ${trackPointCount.toLocaleString("en-US")} are split. Your phone’s copies don’t change.`
        }
      />
    </ExportScreen>
  );
}
