import type { Category } from '@foreword/domain/market';
import type { Glyph } from '../../ui/Icon';

import Blocks from 'lucide-react-native/icons/blocks';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Globe from 'lucide-react-native/icons/globe';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Shapes from 'lucide-react-native/icons/shapes';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import Vote from 'lucide-react-native/icons/vote';

export const CATEGORY_ICONS: Record<Category, Glyph> = {
  Politics: Vote,
  World: Globe,
  Economics: TrendingUp,
  Finance: Briefcase,
  Crypto: Blocks,
  Climate: CloudSun,
  'Science and tech': FlaskConical,
  Health: HeartPulse,
  Culture: Clapperboard,
  Sport: Trophy,
  Other: Shapes,
};
