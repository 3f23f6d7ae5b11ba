import { describeDaemon } from "../describe-daemon";

describeDaemon("nzbget", "common");
