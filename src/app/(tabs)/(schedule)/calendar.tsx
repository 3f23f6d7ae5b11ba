export { CalendarPage as default } from "~/pages/calendar";
