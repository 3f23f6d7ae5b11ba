export { ClientHistoryPage as default } from "~/pages/client-history";
