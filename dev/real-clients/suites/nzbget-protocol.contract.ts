import { describeDaemon } from "../describe-daemon";

describeDaemon("nzbget", "protocol");
