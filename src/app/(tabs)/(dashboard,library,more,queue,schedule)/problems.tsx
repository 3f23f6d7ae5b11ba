export { ProblemsPage as default } from "~/pages/problems";
