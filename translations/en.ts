import about from "./en/about.json";
import account from "./en/account.json";
import activity from "./en/activity.json";
import appearance from "./en/appearance.json";
import calendar from "./en/calendar.json";
import clients from "./en/clients.json";
import common from "./en/common.json";
import dashboard from "./en/dashboard.json";
import discover from "./en/discover.json";
import failure from "./en/failure.json";
import indexers from "./en/indexers.json";
import instanceDetail from "./en/instance-detail.json";
import instances from "./en/instances.json";
import library from "./en/library.json";
import navigation from "./en/navigation.json";
import notifications from "./en/notifications.json";
import privacy from "./en/privacy.json";
import pro from "./en/pro.json";
import queue from "./en/queue.json";
import requests from "./en/requests.json";
import search from "./en/search.json";
import stats from "./en/stats.json";
import subtitles from "./en/subtitles.json";
import title from "./en/title.json";
import welcome from "./en/welcome.json";

export default {
	common,
	failure,
	navigation,
	welcome,
	appearance,
	dashboard,
	instanceDetail,
	instances,
	queue,
	activity,
	clients,
	library,
	title,
	search,
	calendar,
	discover,
	requests,
	stats,
	indexers,
	subtitles,
	account,
	privacy,
	about,
	notifications,
	pro,
};
