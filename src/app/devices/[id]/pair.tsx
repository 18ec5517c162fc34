import { PairScreen } from "@/devices/components/PairScreen";
import { withDevice } from "@/devices/components/withDevice";

export default withDevice(PairScreen);
