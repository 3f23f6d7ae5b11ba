export { StackSetupPage as default } from "~/pages/stack-setup";
