import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createApp } from "../app/createApp";
import { createDeviceServices } from "../src/services/device/createDeviceServices";
import { launchRuntime } from "../src/store/launchRuntime";
import type { Runtime } from "../src/store/runtime";
import { createBrowserServices } from "./browser/createBrowserServices";
import { createFakeLabelSource } from "./fakeLabelSource";
import { applyPreviewOptions } from "./previewOptions";

async function launchDevRuntime(): Promise<Runtime> {
  if (Platform.OS !== "web") {
    return launchRuntime({
      ...createDeviceServices(),
      labelSource: createFakeLabelSource(() => true),
    });
  }
  // A text field draws its own focus ring.
  document.head.insertAdjacentHTML("beforeend", "<style>input, textarea { outline: none }</style>");
  const options = new URLSearchParams(window.location.search);
  return launchRuntime(await applyPreviewOptions(createBrowserServices(), options));
}

registerRootComponent(createApp(launchDevRuntime()));
