import { describeDaemon } from "../describe-daemon";

describeDaemon("qbittorrent", "common", "debian_13");
