// Icons are imported one by one because the package's index adds 1.9 MB to the bundle.
import Armchair from 'lucide-react-native/icons/armchair';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Ban from 'lucide-react-native/icons/ban';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Copy from 'lucide-react-native/icons/copy';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Database from 'lucide-react-native/icons/database';
import Download from 'lucide-react-native/icons/download';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Globe from 'lucide-react-native/icons/globe';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Languages from 'lucide-react-native/icons/languages';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Lock from 'lucide-react-native/icons/lock';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minus from 'lucide-react-native/icons/minus';
import Move from 'lucide-react-native/icons/move';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Ruler from 'lucide-react-native/icons/ruler';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Shirt from 'lucide-react-native/icons/shirt';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Unlink from 'lucide-react-native/icons/unlink';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';

export const ICONS = {
  add: Plus,
  addPlayer: UserPlus,
  appearance: SunMoon,
  arrowForward: ArrowRight,
  autoFill: WandSparkles,
  back: ChevronLeft,
  backup: Link,
  badge: Shield,
  bench: Armchair,
  calendar: Calendar,
  check: Check,
  checklist: ListChecks,
  clear: CircleX,
  close: X,
  compare: Columns2,
  currency: Coins,
  database: Database,
  decrease: Minus,
  delete: Trash2,
  document: FileText,
  duplicate: Copy,
  edit: Pencil,
  expand: ChevronDown,
  external: ExternalLink,
  filter: ListFilter,
  flag: Flag,
  formation: LayoutGrid,
  forward: ChevronRight,
  fullScreen: Maximize2,
  incoming: ArrowDownLeft,
  info: Info,
  language: Languages,
  lock: Lock,
  more: EllipsisVertical,
  move: Move,
  noAds: Ban,
  offline: WifiOff,
  outgoing: ArrowUpRight,
  paste: ClipboardPaste,
  pending: Clock,
  photo: Image,
  pitchStyle: LandPlot,
  player: User,
  players: Users,
  privacy: ShieldCheck,
  pro: Star,
  promote: ArrowUp,
  question: CircleQuestionMark,
  quota: Globe,
  radioOff: Circle,
  radioOn: CircleCheck,
  redo: Redo2,
  refresh: RefreshCw,
  removePlayer: UserMinus,
  replace: ArrowLeftRight,
  restore: RotateCcw,
  rule: SlidersHorizontal,
  save: Download,
  search: Search,
  send: Send,
  settings: Settings,
  share: Share,
  shirt: Shirt,
  squads: Layers,
  subscription: CreditCard,
  transfers: ArrowLeftRight,
  undo: Undo2,
  units: Ruler,
  unlink: Unlink,
  warning: TriangleAlert,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
};

export type IconName = keyof typeof ICONS;

/** Icons that are mirrored in a right-to-left layout. */
export const DIRECTIONAL_ICON_NAMES: readonly IconName[] = [
  'arrowForward',
  'back',
  'forward',
  'undo',
  'redo',
  'external',
  'send',
];
