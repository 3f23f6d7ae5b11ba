import { describeDaemon } from "../describe-daemon";

describeDaemon("deluge", "common");
