export { LibraryPage as default } from "~/pages/library";
