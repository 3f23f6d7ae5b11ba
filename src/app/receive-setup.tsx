export { ReceiveTransferPage as default } from "~/pages/transfer/receive";
