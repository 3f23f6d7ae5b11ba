export { RootLayout as default } from "~/pages/shell/root-layout";

export const unstable_settings = { anchor: "(tabs)" };
