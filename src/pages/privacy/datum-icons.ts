import type { IconGlyph } from "~/primitives/icon";
import * as icons from "~/primitives/icons";

const ICONS_BY_DATUM_ID: Record<string, IconGlyph> = {
	instances: icons.InstancesIcon,
	certificate_pins: icons.LockIcon,
	dismissed_problems: icons.WarningIcon,
	credentials: icons.KeyIcon,
	cache: icons.LibraryIcon,
	disk_samples: icons.StorageIcon,
	play_summary: icons.PeersIcon,
	images: icons.MovieIcon,
	preferences: icons.SettingsIcon,
	damaged_settings: icons.WarningIcon,
	seen_events: icons.NotificationIcon,
	local_session: icons.AccountIcon,
	diagnostics_log: icons.DiagnosticsIcon,
	export_file: icons.FileIcon,
	found_services: icons.ScanIcon,
	device_transfer: icons.DeviceIcon,
	camera: icons.CameraScanIcon,
	incoming_content: icons.LinkIcon,
	email: icons.MailIcon,
	account_id: icons.UserIcon,
	sign_in_codes: icons.LockIcon,
	sessions: icons.DeviceIcon,
	push_tokens: icons.NotificationIcon,
	subscription: icons.ProIcon,
	relay_settings: icons.LinkIcon,
	pending_notifications: icons.ClockIcon,
	deduplication_keys: icons.CopyIcon,
	delivery_receipts: icons.SuccessIcon,
	webhook_arrivals: icons.CalendarIcon,
	rate_limits: icons.BlockIcon,
	crash_reports: icons.ErrorIcon,
	error_counts: icons.WarningIcon,
	timings: icons.SpeedIcon,
	tmdb_requests: icons.DiscoverIcon,
	remote_posters: icons.WebIcon,
	push_services: icons.CloudIcon,
	store_purchases: icons.ProIcon,
	mail_provider: icons.MailIcon,
};

export function getDatumIcon(datumId: string): IconGlyph {
	return ICONS_BY_DATUM_ID[datumId] ?? icons.DocumentIcon;
}
