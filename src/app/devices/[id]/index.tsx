import { DeviceScreen } from "@/devices/components/DeviceScreen";
import { withDevice } from "@/devices/components/withDevice";

export default withDevice(DeviceScreen);
