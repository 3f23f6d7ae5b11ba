export { TitlePage as default } from "~/pages/title";
