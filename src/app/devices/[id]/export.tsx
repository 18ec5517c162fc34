import { PlotterExportScreen } from "@/devices/components/PlotterExportScreen";
import { withDevice } from "@/devices/components/withDevice";

export default withDevice(PlotterExportScreen);
