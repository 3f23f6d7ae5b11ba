import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Consequence } from "~/components/consequence-list";
import { PlanSheet, type PlanText } from "~/components/plan-sheet";
import {
	describeAffectedTorrents,
	describeLinkCandidates,
	describeUncheckedClients,
	type NameGetter,
} from "~/components/queue/removal-text";
import { describeDebt } from "~/components/queue/seeding-text";
import { TargetFields } from "~/components/queue/target-fields";
import { useInstanceNameGetter } from "~/components/queue/use-row-names";
import { t } from "~/i18n";
import { formatBytes, formatReleaseName } from "~/i18n/format";
import type { DataChange, DataChangePlan } from "~/models/queue/data-change";
import type { Download } from "~/models/queue/download";
import {
	createTargetDraft,
	MAX_NAME_LENGTH,
	parseDirectory,
	parseDownloadName,
	parseTargetDraft,
} from "~/models/queue/download-input";
import type { ShareLimits } from "~/models/queue/download-torrent";
import { getShareLimitTarget } from "~/models/queue/seeding-goal";
import { SegmentedControl } from "~/primitives/segmented-control";
import { TextField } from "~/primitives/text-field";
import { changeDataWrite } from "~/queries/queue/data-change-writes";
import { usePlan } from "~/queries/use-plan";

function describeEffect(plan: DataChangePlan, client: string): Consequence {
	const { change, movesData, limitAction, isLimitReached, download } = plan;
	const values = { client, size: formatBytes(download.downloadedBytes) };
	if (change.type !== "share_limits") {
		const effect = movesData ? change.type : "files_untouched";
		return {
			kind: movesData ? "note" : "kept",
			title: t(`clients.dataChange.effect.${effect}`, values),
		};
	}
	if (limitAction === null) return { kind: "kept", title: t("clients.dataChange.limit.none") };
	const kinds = {
		remove_with_data: "deletion",
		remove: "warning",
		stop: "note",
		continue: "note",
	} as const;
	return {
		kind: kinds[limitAction],
		title: t(`clients.dataChange.limit.${limitAction}`, values),
		detail: isLimitReached ? t("clients.dataChange.limit.reached") : null,
	};
}

function describeDataChange(plan: DataChangePlan, isValid: boolean, getName: NameGetter): PlanText {
	const { download, change, debt, brokenTorrents } = plan;
	const consequences: Consequence[] = [
		describeEffect(plan, getName(download.instanceId)),
		...plan.overwrittenTorrents.map(
			({ name }): Consequence => ({
				kind: "deletion",
				title: t("clients.dataChange.overwrites"),
				detail: formatReleaseName(name),
			}),
		),
		...(debt ? [{ kind: "warning" as const, title: describeDebt(debt) }] : []),
		...describeAffectedTorrents(
			brokenTorrents,
			t("queue.remove.crossSeeds.broken", { count: brokenTorrents.length }),
			getName,
		),
		...describeLinkCandidates(plan.linkCandidates, getName),
		...describeUncheckedClients(plan.uncheckedClientIds.map(getName)),
	];
	return {
		consequences: isValid
			? consequences
			: [{ kind: "note", title: t("clients.dataChange.effect.none") }],
		confirmLabel: t(`clients.dataChange.confirm.${change.type}`),
		isEmpty: !isValid,
		deletionTitle: t("clients.dataChange.deletionTitle"),
		deletionLabel: t("clients.dataChange.deletionLabel"),
	};
}

type DataChangeSheetProps = {
	download: Download;
	change: DataChange;
	/** False while the fields hold no new, valid value. */
	isValid: boolean;
	children: ReactNode;
};

function DataChangeSheet({ download, change, isValid, children }: DataChangeSheetProps) {
	const getName = useInstanceNameGetter();
	const controls = usePlan(changeDataWrite, download, change);
	return (
		<PlanSheet
			title={t(`clients.dataChange.title.${change.type}`)}
			subtitle={formatReleaseName(download.name)}
			controls={controls}
			describePlan={(plan) => describeDataChange(plan, isValid, getName)}
			loadingLabel={t(`clients.dataChange.confirm.${change.type}`)}
		>
			{children}
		</PlanSheet>
	);
}

export function LocationSheet({ download, directory }: { download: Download; directory: string }) {
	const { t } = useTranslation();
	const [text, setText] = useState(directory);
	const newDirectory = parseDirectory(text);
	return (
		<DataChangeSheet
			download={download}
			change={{ type: "move", directory: newDirectory ?? directory }}
			isValid={newDirectory !== null && newDirectory !== directory}
		>
			<TextField
				label={t("clients.dataChange.directory")}
				hint={t("clients.dataChange.directoryHint")}
				error={newDirectory === null ? t("clients.dataChange.directoryError") : undefined}
				value={text}
				onChangeText={setText}
			/>
		</DataChangeSheet>
	);
}

export function RenameSheet({ download }: { download: Download }) {
	const { t } = useTranslation();
	const [text, setText] = useState(download.name);
	const name = parseDownloadName(text);
	const error = t("clients.dataChange.nameError", { maxLength: MAX_NAME_LENGTH });
	return (
		<DataChangeSheet
			download={download}
			change={{ type: "rename", name: name ?? download.name }}
			isValid={name !== null && name !== download.name}
		>
			<TextField
				label={t("clients.dataChange.name")}
				error={name === null ? error : undefined}
				value={text}
				onChangeText={setText}
			/>
		</DataChangeSheet>
	);
}

const LIMIT_MODES = ["global", "unlimited", "custom"] as const;

type LimitMode = (typeof LIMIT_MODES)[number];

export function getLimitMode(limits: ShareLimits): LimitMode {
	if (getShareLimitTarget(limits)) return "custom";
	return limits.ratio === "unlimited" ? "unlimited" : "global";
}

type ShareLimitSheetProps = {
	download: Download;
	limits: ShareLimits;
	/** The limits that the client has. */
	fields: readonly (keyof ShareLimits)[];
};

export function ShareLimitSheet({ download, limits, fields }: ShareLimitSheetProps) {
	const { t } = useTranslation();
	const [mode, setMode] = useState(getLimitMode(limits));
	const [draft, setDraft] = useState(() => createTargetDraft(getShareLimitTarget(limits)));
	const { target, errors } = parseTargetDraft(draft);
	const newLimits = Object.fromEntries(
		fields.map((field) => [field, mode === "custom" ? (target?.[field] ?? "unlimited") : mode]),
	);
	return (
		<DataChangeSheet
			download={download}
			change={{ type: "share_limits", limits: newLimits }}
			isValid={mode !== "custom" || target !== null}
		>
			<SegmentedControl<LimitMode>
				segments={LIMIT_MODES.map((value) => ({ value, label: t(`clients.shareLimit.${value}`) }))}
				selectedValue={mode}
				onChange={setMode}
			/>
			{mode === "custom" && (
				<TargetFields
					draft={draft}
					errors={errors.ratio === "empty" ? undefined : errors}
					hasTime={fields.includes("seedTimeSeconds")}
					onChange={setDraft}
				/>
			)}
		</DataChangeSheet>
	);
}
