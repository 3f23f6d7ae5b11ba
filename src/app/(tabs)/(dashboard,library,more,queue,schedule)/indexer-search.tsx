export { IndexerSearchPage as default } from "~/pages/indexer-search";
