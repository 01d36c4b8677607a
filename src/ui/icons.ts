// One import an icon: the package's index would put all of its icons in the bundle.
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Info from 'lucide-react-native/icons/info';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Upload from 'lucide-react-native/icons/upload';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';

/** Icons by what they mean here. */
export const ICONS = {
  add: Plus,
  arrived: UserPlus,
  chat: MessageCircle,
  check: Check,
  close: X,
  date: Calendar,
  delete: Trash,
  duplicate: Copy,
  edit: Pencil,
  emptySlot: CircleDashed,
  exportData: Upload,
  file: FileText,
  filter: ListFilter,
  fold: ChevronUp,
  importData: Download,
  info: Info,
  left: UserMinus,
  member: User,
  members: Users,
  more: Ellipsis,
  next: ChevronRight,
  now: Play,
  openFile: FolderOpen,
  overview: Grid3x3,
  pin: Pin,
  place: MapPin,
  previous: ChevronLeft,
  print: Printer,
  privacy: ShieldCheck,
  problem: TriangleAlert,
  redo: Redo2,
  regenerate: RefreshCw,
  rules: SlidersHorizontal,
  schoolYear: GraduationCap,
  search: Search,
  settings: Settings,
  share: Share2,
  spreadsheet: FileSpreadsheet,
  statistics: ChartBar,
  subtract: Minus,
  success: CircleCheck,
  swap: ArrowLeftRight,
  tables: ScrollText,
  time: Clock,
  undo: Undo2,
  unfold: ChevronDown,
  unpin: PinOff,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
};

export type IconName = keyof typeof ICONS;
