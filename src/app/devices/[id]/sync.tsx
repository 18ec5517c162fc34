import { SyncScreen } from "@/devices/components/SyncScreen";
import { withDevice } from "@/devices/components/withDevice";

export default withDevice(SyncScreen);
