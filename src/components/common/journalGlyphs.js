import Baby from 'lucide-react-native/icons/baby';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Brain from 'lucide-react-native/icons/brain';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Camera from 'lucide-react-native/icons/camera';
import Cloud from 'lucide-react-native/icons/cloud';
import Code from 'lucide-react-native/icons/code';
import Coffee from 'lucide-react-native/icons/coffee';
import Compass from 'lucide-react-native/icons/compass';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Feather from 'lucide-react-native/icons/feather';
import Film from 'lucide-react-native/icons/film';
import Flame from 'lucide-react-native/icons/flame';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/music';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Palette from 'lucide-react-native/icons/palette';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plane from 'lucide-react-native/icons/plane';
import Smile from 'lucide-react-native/icons/smile';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sun from 'lucide-react-native/icons/sun';
import Target from 'lucide-react-native/icons/target';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import Waves from 'lucide-react-native/icons/waves';

/** The Lucide component of each icon name that a journal can store. */
export const JOURNAL_GLYPHS = {
  briefcase: Briefcase,
  heart: Heart,
  moon: Moon,
  plane: Plane,
  'book-open': BookOpen,
  leaf: Leaf,
  sun: Sun,
  coffee: Coffee,
  dumbbell: Dumbbell,
  music: Music,
  camera: Camera,
  house: House,
  'graduation-cap': GraduationCap,
  lightbulb: Lightbulb,
  star: Star,
  mountain: Mountain,
  bike: Bike,
  baby: Baby,
  'paw-print': PawPrint,
  utensils: Utensils,
  palette: Palette,
  code: Code,
  wallet: Wallet,
  'flower-2': Flower2,
  brain: Brain,
  target: Target,
  compass: Compass,
  gift: Gift,
  film: Film,
  'gamepad-2': Gamepad2,
  sprout: Sprout,
  waves: Waves,
  users: Users,
  feather: Feather,
  flame: Flame,
  cloud: Cloud,
  'map-pin': MapPin,
  smile: Smile,
  stethoscope: Stethoscope,
  'notebook-pen': NotebookPen,
};
