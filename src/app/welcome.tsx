export { WelcomePage as default } from "~/pages/welcome";
