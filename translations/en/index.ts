import about from "./about.json";
import account from "./account.json";
import activity from "./activity.json";
import appearance from "./appearance.json";
import calendar from "./calendar.json";
import certificate from "./certificate.json";
import clients from "./clients.json";
import common from "./common.json";
import dashboard from "./dashboard.json";
import discover from "./discover.json";
import episode from "./episode.json";
import failure from "./failure.json";
import { failureReason } from "./failure-reasons";
import files from "./files.json";
import indexers from "./indexers.json";
import instanceDetail from "./instance-detail.json";
import instances from "./instances.json";
import { inventory } from "./inventory";
import issues from "./issues.json";
import library from "./library.json";
import more from "./more.json";
import navigation from "./navigation.json";
import notifications from "./notifications.json";
import privacy from "./privacy.json";
import pro from "./pro.json";
import queue from "./queue.json";
import requests from "./requests.json";
import search from "./search.json";
import seeding from "./seeding.json";
import setup from "./setup.json";
import stats from "./stats.json";
import storage from "./storage.json";
import subtitles from "./subtitles.json";
import title from "./title.json";
import units from "./units.json";
import upkeep from "./upkeep.json";
import wanted from "./wanted.json";
import welcome from "./welcome.json";
import writes from "./writes.json";

export const en = {
	about,
	account,
	activity,
	appearance,
	calendar,
	certificate,
	clients,
	common,
	dashboard,
	discover,
	episode,
	failure,
	failureReason,
	files,
	indexers,
	instanceDetail,
	instances,
	inventory,
	issues,
	library,
	more,
	navigation,
	notifications,
	privacy,
	pro,
	queue,
	requests,
	search,
	seeding,
	setup,
	stats,
	storage,
	subtitles,
	title,
	units,
	upkeep,
	wanted,
	welcome,
	writes,
};
