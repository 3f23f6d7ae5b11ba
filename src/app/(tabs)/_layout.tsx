export { TabsLayout as default } from "~/pages/shell/tabs-layout";
