export { NotificationsPage as default } from "~/pages/notifications";
