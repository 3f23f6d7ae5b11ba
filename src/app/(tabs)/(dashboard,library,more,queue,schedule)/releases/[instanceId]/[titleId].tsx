export { ReleasesPage as default } from "~/pages/releases";
