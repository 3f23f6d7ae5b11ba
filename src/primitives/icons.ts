// Each icon is imported from its own module: the package's index would add 4 MB to the bundle.

export { default as DiagnosticsIcon } from "iconsax-react-nativejs/dist/esm/Activity";
export { default as AddIcon } from "iconsax-react-nativejs/dist/esm/Add";
export { default as RequestIcon } from "iconsax-react-nativejs/dist/esm/AddSquare";
export { default as UnmonitoredIcon } from "iconsax-react-nativejs/dist/esm/Archive";
export { default as MonitoredIcon } from "iconsax-react-nativejs/dist/esm/ArchiveTick";
export { default as ArrowDownIcon } from "iconsax-react-nativejs/dist/esm/ArrowDown";
export { default as ChevronDownIcon } from "iconsax-react-nativejs/dist/esm/ArrowDown2";
export { default as BackIcon } from "iconsax-react-nativejs/dist/esm/ArrowLeft2";
export { default as ChevronRightIcon } from "iconsax-react-nativejs/dist/esm/ArrowRight2";
export { default as ArrowUpIcon } from "iconsax-react-nativejs/dist/esm/ArrowUp";
export { default as ChevronUpIcon } from "iconsax-react-nativejs/dist/esm/ArrowUp2";
export { default as BookIcon } from "iconsax-react-nativejs/dist/esm/Book";
export { default as AppearanceIcon } from "iconsax-react-nativejs/dist/esm/Brush2";
export { default as CalendarIcon } from "iconsax-react-nativejs/dist/esm/Calendar";
export { default as DashboardIcon } from "iconsax-react-nativejs/dist/esm/Category";
export { default as ChartIcon } from "iconsax-react-nativejs/dist/esm/ChartSquare";
export {
	default as ActivityIcon,
	default as ClockIcon,
} from "iconsax-react-nativejs/dist/esm/Clock";
export { default as CloseIcon } from "iconsax-react-nativejs/dist/esm/CloseCircle";
export { default as CloudIcon } from "iconsax-react-nativejs/dist/esm/Cloud";
export { default as OfflineIcon } from "iconsax-react-nativejs/dist/esm/CloudCross";
export { default as CopyIcon } from "iconsax-react-nativejs/dist/esm/Copy";
export { default as ProIcon } from "iconsax-react-nativejs/dist/esm/Crown1";
export { default as WarningIcon } from "iconsax-react-nativejs/dist/esm/Danger";
export { default as ImportIcon } from "iconsax-react-nativejs/dist/esm/DirectboxReceive";
export { default as DiscoverIcon } from "iconsax-react-nativejs/dist/esm/Discover";
export { default as FileIcon } from "iconsax-react-nativejs/dist/esm/DocumentDownload";
export { default as DocumentIcon } from "iconsax-react-nativejs/dist/esm/DocumentText";
export { default as InstancesIcon } from "iconsax-react-nativejs/dist/esm/Driver2";
export { default as EditIcon } from "iconsax-react-nativejs/dist/esm/Edit2";
export { default as GridIcon } from "iconsax-react-nativejs/dist/esm/Element3";
export { default as ExportIcon } from "iconsax-react-nativejs/dist/esm/ExportCurve";
export { default as ExternalLinkIcon } from "iconsax-react-nativejs/dist/esm/ExportSquare";
export { default as ShowIcon } from "iconsax-react-nativejs/dist/esm/Eye";
export { default as HideIcon } from "iconsax-react-nativejs/dist/esm/EyeSlash";
export { default as FilterIcon } from "iconsax-react-nativejs/dist/esm/Filter";
export { default as ForceStartIcon } from "iconsax-react-nativejs/dist/esm/Flash";
export { default as CategoryIcon } from "iconsax-react-nativejs/dist/esm/Folder";
export { default as BlockIcon } from "iconsax-react-nativejs/dist/esm/Forbidden2";
export { default as WebIcon } from "iconsax-react-nativejs/dist/esm/Global";
export { default as HealthIcon } from "iconsax-react-nativejs/dist/esm/Health";
export { default as DownloadIcon } from "iconsax-react-nativejs/dist/esm/ImportCurve";
export { default as KeyIcon } from "iconsax-react-nativejs/dist/esm/Key";
export { default as LibraryIcon } from "iconsax-react-nativejs/dist/esm/Layer";
export { default as LinkIcon } from "iconsax-react-nativejs/dist/esm/Link21";
export { default as LockIcon } from "iconsax-react-nativejs/dist/esm/Lock";
export { default as SignOutIcon } from "iconsax-react-nativejs/dist/esm/Logout";
export { default as AbsentIcon } from "iconsax-react-nativejs/dist/esm/MinusCirlce";
export { default as DeviceIcon } from "iconsax-react-nativejs/dist/esm/Mobile";
export { default as SeriesIcon } from "iconsax-react-nativejs/dist/esm/Monitor";
export { default as MenuIcon } from "iconsax-react-nativejs/dist/esm/More";
export { default as MoreIcon } from "iconsax-react-nativejs/dist/esm/MoreSquare";
export { default as MusicIcon } from "iconsax-react-nativejs/dist/esm/Music";
export { default as NotificationIcon } from "iconsax-react-nativejs/dist/esm/Notification";
export { default as PauseIcon } from "iconsax-react-nativejs/dist/esm/Pause";
export { default as PeersIcon } from "iconsax-react-nativejs/dist/esm/People";
export { default as ResumeIcon } from "iconsax-react-nativejs/dist/esm/Play";
export { default as AccountIcon } from "iconsax-react-nativejs/dist/esm/ProfileCircle";
export { default as ScanIcon } from "iconsax-react-nativejs/dist/esm/Radar";
export { default as IndexerIcon } from "iconsax-react-nativejs/dist/esm/Radar2";
export { default as RefreshIcon } from "iconsax-react-nativejs/dist/esm/Refresh2";
export { default as ListIcon } from "iconsax-react-nativejs/dist/esm/RowVertical";
export { default as SearchIcon } from "iconsax-react-nativejs/dist/esm/SearchNormal1";
export {
	default as WantedIcon,
	default as ReleasesIcon,
} from "iconsax-react-nativejs/dist/esm/SearchStatus";
export { default as SendIcon } from "iconsax-react-nativejs/dist/esm/Send2";
export { default as SettingsIcon } from "iconsax-react-nativejs/dist/esm/Setting4";
export { default as PrivacyIcon } from "iconsax-react-nativejs/dist/esm/ShieldTick";
export { default as MailIcon } from "iconsax-react-nativejs/dist/esm/Sms";
export { default as SortIcon } from "iconsax-react-nativejs/dist/esm/Sort";
export { default as SpeedIcon } from "iconsax-react-nativejs/dist/esm/Speedometer";
export { default as SubtitleIcon } from "iconsax-react-nativejs/dist/esm/Subtitle";
export { default as TagIcon } from "iconsax-react-nativejs/dist/esm/Tag";
export { default as SelectIcon } from "iconsax-react-nativejs/dist/esm/TaskSquare";
export { default as SuccessIcon } from "iconsax-react-nativejs/dist/esm/TickCircle";
export { default as CheckedIcon } from "iconsax-react-nativejs/dist/esm/TickSquare";
export { default as DeleteIcon } from "iconsax-react-nativejs/dist/esm/Trash";
export { default as UserIcon } from "iconsax-react-nativejs/dist/esm/User";
export { default as MovieIcon } from "iconsax-react-nativejs/dist/esm/VideoPlay";
export { default as NoMediaIcon } from "iconsax-react-nativejs/dist/esm/VideoSlash";
export { default as ErrorIcon } from "iconsax-react-nativejs/dist/esm/Warning2";
export { InfoGlyph as InfoIcon } from "./info-glyph";
export { StarGlyph as StarIcon } from "./star-glyph";
