export { RequestsPage as default } from "~/pages/requests";
