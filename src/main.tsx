import { registerRootComponent } from "expo";

import { handleFixes } from "@/location/handleFixes";
import { defineLocationTask } from "@/platform/location";
import { createNativeServices } from "@/platform/nativeServices";
import { Root } from "@/shell/Root";
import { startApplication } from "@/shell/startApplication";

const started = startApplication(createNativeServices());
defineLocationTask(handleFixes);
registerRootComponent(() => <Root started={started} />);
