export { WantedPage as default } from "~/pages/wanted";
