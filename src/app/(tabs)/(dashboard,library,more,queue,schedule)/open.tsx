export { IncomingLinkPage as default } from "~/pages/incoming-link";
