export { PrivacyPage as default } from "~/pages/privacy";
