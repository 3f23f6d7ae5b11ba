export { RequestDetailPage as default } from "~/pages/requests/detail";
