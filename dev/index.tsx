import "../src/theme";
import { createDependencies } from "../src/platform/create-dependencies";
import { startApp } from "../src/start-app";
import { createDevOverrides } from "./entry/dev-dependencies";
import { DeveloperMenu } from "./entry/developer-menu";
import { getStackUrl } from "./entry/stack-url";

startApp({ ...createDependencies(), ...createDevOverrides(getStackUrl()) }, <DeveloperMenu />);
