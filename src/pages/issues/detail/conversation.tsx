import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Avatar } from "~/components/avatar";
import { useNow } from "~/hooks/use-now";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { formatAge } from "~/i18n/format";
import { type IssueReply, MAX_REPLY_LENGTH, type MediaIssue } from "~/models/requests/media-issue";
import { Button } from "~/primitives/button";
import { SendIcon } from "~/primitives/icons";
import { RowGroup } from "~/primitives/row-group";
import { Text } from "~/primitives/text";
import { TextField } from "~/primitives/text-field";
import { replyToIssueWrite } from "~/queries/requests/issue-writes";
import { useWrite } from "~/queries/use-write";

function CommentRow({ authorName, message, createdAt }: Omit<IssueReply, "id">) {
	const now = useNow();
	return (
		<View accessible style={styles.comment}>
			<Avatar name={authorName} size={34} />
			<View style={styles.text}>
				<View style={styles.heading}>
					<Text variant="label">{authorName}</Text>
					<Text variant="caption" color="secondary">
						{formatAge(Date.parse(createdAt), now)}
					</Text>
				</View>
				<Text selectable>{message}</Text>
			</View>
		</View>
	);
}

/** The text stays in the field until Seerr has confirmed the reply. */
function ReplyForm({ issue }: { issue: MediaIssue }) {
	const { t } = useTranslation();
	const disabledReason = useWriteDisabledReason(issue.instanceId);
	const { send, isPending } = useWrite(replyToIssueWrite);
	const [text, setText] = useState("");
	const message = text.trim();
	const isTooLong = message.length > MAX_REPLY_LENGTH;

	async function sendReply(): Promise<void> {
		if ((await send({ issue, message })).outcome === "confirmed") setText("");
	}

	return (
		<View style={styles.form}>
			<TextField
				label={t("issues.reply.label", { name: issue.reporterName })}
				hint={disabledReason ?? undefined}
				error={isTooLong ? t("issues.reply.tooLong", { maxLength: MAX_REPLY_LENGTH }) : undefined}
				multiline
				autoCorrect
				autoCapitalize="sentences"
				readOnly={isPending}
				value={text}
				onChangeText={setText}
				style={REPLY_INPUT_STYLE}
			/>
			<Button
				label={t("issues.reply.send")}
				icon={SendIcon}
				variant="secondary"
				isBusy={isPending}
				disabled={message === "" || isTooLong || disabledReason !== null}
				onPress={sendReply}
			/>
		</View>
	);
}

export function Conversation({ issue }: { issue: MediaIssue }) {
	const { t } = useTranslation();
	const { reporterName, description, createdAt, replies } = issue;
	return (
		<>
			<RowGroup title={t("issues.comments")}>
				<CommentRow authorName={reporterName} message={description} createdAt={createdAt} />
				{replies.map((reply) => (
					<CommentRow key={reply.id} {...reply} />
				))}
			</RowGroup>
			<ReplyForm issue={issue} />
		</>
	);
}

const REPLY_INPUT_STYLE = { minHeight: 88, paddingVertical: 12, verticalAlign: "top" } as const;

const styles = StyleSheet.create({
	comment: { flexDirection: "row", gap: 12, paddingVertical: 12 },
	text: { flex: 1, gap: 2 },
	heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
	form: { gap: 8 },
});
