export { InstanceFormPage as default } from "~/pages/instance-form";
