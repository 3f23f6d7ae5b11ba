export { LogPage as default } from "~/pages/log";
