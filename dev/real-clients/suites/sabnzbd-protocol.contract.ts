import { describeDaemon } from "../describe-daemon";

describeDaemon("sabnzbd", "protocol");
