export { DiscoveryDetailPage as default } from "~/pages/discover/detail";
