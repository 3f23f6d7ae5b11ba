import { createDependencies } from "./src/platform/create-dependencies";
import { startApp } from "./src/start-app";

startApp(createDependencies());
