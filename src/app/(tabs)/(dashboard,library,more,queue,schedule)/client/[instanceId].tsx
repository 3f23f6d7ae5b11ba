export { ClientPage as default } from "~/pages/client";
