export { DiscoverPage as default } from "~/pages/discover";
