import { describeDaemon } from "../describe-daemon";

describeDaemon("sabnzbd", "common");
