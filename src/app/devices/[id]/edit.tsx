import { RegisterScreen } from "@/devices/components/RegisterScreen";
import { withDevice } from "@/devices/components/withDevice";

export default withDevice(RegisterScreen);
