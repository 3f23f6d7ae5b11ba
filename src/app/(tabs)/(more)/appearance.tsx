export { AppearancePage as default } from "~/pages/appearance";
