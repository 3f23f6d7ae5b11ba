export { IssueDetailPage as default } from "~/pages/issues/detail";
