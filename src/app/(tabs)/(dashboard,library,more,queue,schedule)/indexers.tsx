export { IndexersPage as default } from "~/pages/indexers";
