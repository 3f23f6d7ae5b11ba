export { StorageListPage as default } from "~/pages/storage/list";
