export { InstanceDetailPage as default } from "~/pages/instance-detail";
