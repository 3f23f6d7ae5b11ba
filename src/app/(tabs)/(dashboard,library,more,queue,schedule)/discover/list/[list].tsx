export { DiscoveryListPage as default } from "~/pages/discover/list";
