import { registerRootComponent } from "expo";

import { defineBackgroundTasks } from "@/location/backgroundTask";
import { createNativeServices } from "@/platform/nativeServices";
import { Root } from "@/shell/Root";
import { startApplication } from "@/shell/startApplication";

const started = startApplication(createNativeServices());
defineBackgroundTasks(started);
registerRootComponent(() => <Root started={started} />);
