export { CollectionPage as default } from "~/pages/discover/collection";
