import { describeDaemon } from "../describe-daemon";

describeDaemon("transmission", "protocol");
