import { describeDaemon } from "../describe-daemon";

describeDaemon("qbittorrent", "protocol", "debian_13");
