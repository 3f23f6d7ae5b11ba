export { TasksPage as default } from "~/pages/tasks";
