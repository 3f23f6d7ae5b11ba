import { describeDaemon } from "../describe-daemon";

describeDaemon("transmission", "common", "debian_13");
