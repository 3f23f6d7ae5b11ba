export { IssuesPage as default } from "~/pages/issues";
