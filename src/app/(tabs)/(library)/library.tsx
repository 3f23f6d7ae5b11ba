export { LibraryTab as default } from "~/pages/library/library-tab";
