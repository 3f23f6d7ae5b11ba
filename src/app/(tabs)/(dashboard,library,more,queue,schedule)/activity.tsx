export { ActivityPage as default } from "~/pages/activity";
