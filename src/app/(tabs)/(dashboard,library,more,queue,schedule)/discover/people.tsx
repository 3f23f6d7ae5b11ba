export { PeoplePage as default } from "~/pages/discover/people";
