export { StoragePage as default } from "~/pages/storage";
