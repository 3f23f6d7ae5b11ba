export { ManualImportPage as default } from "~/pages/manual-import";
