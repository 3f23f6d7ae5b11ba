import { describeDaemon } from "../describe-daemon";

describeDaemon("deluge", "protocol");
