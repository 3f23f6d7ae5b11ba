export { SubtitlesPage as default } from "~/pages/subtitles";
