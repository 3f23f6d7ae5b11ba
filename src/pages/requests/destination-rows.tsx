import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { RootFolderSelectRow } from "~/components/library/root-folder-select-row";
import { QueryFailureNotice } from "~/components/query-failure-notice";
import type { MediaRequest } from "~/models/requests/media-request";
import {
	filterUsableServers,
	findSelectedServer,
	type RequestEdit,
	type RequestServer,
	selectServer,
} from "~/models/requests/request-edit";
import { Notice } from "~/primitives/notice";
import { RowGroup } from "~/primitives/row-group";
import { SelectRow } from "~/primitives/select-row";
import { Skeleton } from "~/primitives/skeleton";
import { getRequestServersQuery, getServerOptionsQuery } from "~/queries/requests/requests";
import { useRuntime } from "~/runtime/app-runtime";

type DestinationProps = {
	request: MediaRequest;
	edit: RequestEdit;
	onChange(edit: RequestEdit): void;
};

function ServerOptionRows({
	request,
	edit,
	onChange,
	server,
}: DestinationProps & { server: RequestServer }) {
	const { t } = useTranslation();
	const { data, error, refetch } = useQuery(
		getServerOptionsQuery(useRuntime(), request, server.serverId),
	);
	if (!data && error)
		return <QueryFailureNotice error={error} instanceName={server.name} onRetry={refetch} />;
	if (!data) return <Skeleton height={104} radius={16} />;
	const { profileId, rootFolder } = { ...request.destination, ...edit };
	return (
		<RowGroup>
			<SelectRow
				title={t("requests.edit.profile")}
				options={data.profiles.map(({ id, name }) => ({ value: id, label: name }))}
				selectedValue={profileId ?? server.defaultProfileId}
				onSelect={(value) => onChange({ ...edit, profileId: value })}
			/>
			<RootFolderSelectRow
				rootFolders={data.rootFolders}
				selectedPath={rootFolder ?? server.defaultRootFolder}
				onSelect={(value) => onChange({ ...edit, rootFolder: value })}
			/>
		</RowGroup>
	);
}

/** The server that gets `request`, and that server's quality profile and root folder. */
export function DestinationRows(props: DestinationProps) {
	const { request, edit, onChange } = props;
	const { t } = useTranslation();
	const { data, error, refetch } = useQuery(
		getRequestServersQuery(useRuntime(), request.instanceId, request.kind),
	);
	if (!data && error)
		return <QueryFailureNotice error={error} instanceName={undefined} onRetry={refetch} />;
	if (!data) return <Skeleton height={172} radius={16} />;
	const servers = filterUsableServers(data, request);
	if (servers.length === 0) return <Notice tone="warning" message={t("requests.edit.noServer")} />;
	const server = findSelectedServer(servers, request, edit);

	function changeServer(serverId: number): void {
		const nextServer = servers.find((candidate) => candidate.serverId === serverId);
		if (nextServer && nextServer !== server) onChange(selectServer(edit, nextServer));
	}

	return (
		<>
			<RowGroup>
				<SelectRow
					title={t("requests.edit.server")}
					options={servers.map(({ serverId, name }) => ({ value: serverId, label: name }))}
					selectedValue={server?.serverId ?? Number.NaN}
					onSelect={changeServer}
				/>
			</RowGroup>
			{server && <ServerOptionRows {...props} server={server} />}
		</>
	);
}
