import { registerRootComponent } from "expo";
import { createApp } from "./app/createApp";
import { createDeviceServices } from "./src/services/device/createDeviceServices";
import { launchRuntime } from "./src/store/launchRuntime";

registerRootComponent(createApp(launchRuntime(createDeviceServices())));
