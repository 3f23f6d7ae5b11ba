import { describeDaemon } from "../describe-daemon";

describeDaemon("transmission", "protocol", "debian_13");
