import { array, object, string } from "yup";
import { createStoredAtom } from "./stored-atom";

/** The sections that the user can hide. The instances' cards are always shown. */
export const DASHBOARD_SECTIONS = ["arrivals", "speed", "upcoming", "streams"] as const;

export type DashboardSection = (typeof DASHBOARD_SECTIONS)[number];

type DashboardLayout = { instanceIds: string[]; hiddenSections: DashboardSection[] };

export const dashboardLayoutAtom = createStoredAtom<DashboardLayout>({
	key: "dashboardLayout",
	schema: object({
		instanceIds: array(string().required()).required(),
		hiddenSections: array(string().oneOf(DASHBOARD_SECTIONS).required()).required(),
	}),
	defaultValue: { instanceIds: [], hiddenSections: [] },
	inventoryId: "preferences",
	isCopied: false,
	isRecoverable: true,
});
