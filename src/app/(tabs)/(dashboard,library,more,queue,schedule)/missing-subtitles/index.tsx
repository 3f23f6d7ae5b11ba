export { MissingSubtitlesPage as default } from "~/pages/missing-subtitles";
