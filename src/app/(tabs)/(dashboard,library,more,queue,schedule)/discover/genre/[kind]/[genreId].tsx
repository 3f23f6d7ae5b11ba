export { GenrePage as default } from "~/pages/discover/genre";
