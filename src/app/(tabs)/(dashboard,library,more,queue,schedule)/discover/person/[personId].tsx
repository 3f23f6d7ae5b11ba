export { PersonPage as default } from "~/pages/discover/person";
