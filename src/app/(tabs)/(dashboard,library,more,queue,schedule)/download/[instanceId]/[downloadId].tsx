export { DownloadPage as default } from "~/pages/download";
