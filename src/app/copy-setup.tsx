export { SendTransferPage as default } from "~/pages/transfer/send";
