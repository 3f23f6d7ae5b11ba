import "../src/theme";
import { createDependencies } from "../src/platform/create-dependencies";
import { startApp } from "../src/start-app";
import { createDevOverrides } from "./entry/dev-dependencies";
import { createDeviceOverrides } from "./entry/dev-device";
import { DeveloperMenu } from "./entry/developer-menu";
import { limitScanToLoopback } from "./entry/loopback-network";
import { getStackUrl } from "./entry/stack-url";

const stackUrl = getStackUrl();
const dependencies = createDependencies();
const network = limitScanToLoopback(dependencies.network);

startApp(
	{ ...dependencies, ...createDevOverrides(stackUrl), ...createDeviceOverrides(stackUrl), network },
	<DeveloperMenu />,
);
