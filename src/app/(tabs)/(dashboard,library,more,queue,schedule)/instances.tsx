export { InstancesPage as default } from "~/pages/instances";
