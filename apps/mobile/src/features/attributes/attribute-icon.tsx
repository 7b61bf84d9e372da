import type { AttributeDefDraft } from '@planner/core/model/drafts';
import type { AttributeType, SemanticType } from '@planner/core/model/types';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Calendar from 'lucide-react-native/icons/calendar';
import Hash from 'lucide-react-native/icons/hash';
import List from 'lucide-react-native/icons/list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Ruler from 'lucide-react-native/icons/ruler';
import Signpost from 'lucide-react-native/icons/signpost';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { useTheme, type ColorName } from '../../ui/theme';

export const ICONS_BY_TYPE: Record<AttributeType, LucideIcon> = {
  text: Type,
  number: Hash,
  currency: Banknote,
  choice: List,
  date: Calendar,
  boolean: ToggleLeft,
};

const ICONS_BY_SEMANTIC_TYPE: Partial<Record<SemanticType, LucideIcon>> = {
  unit: Ruler,
  packSize: Package,
};

const ICONS_BY_TEMPLATE_DEF_ID: Record<string, LucideIcon> = {
  aisle: Signpost,
  category: Tag,
  place: MapPin,
  store: Store,
};

interface AttributeIconProps {
  def: AttributeDefDraft;
  color: ColorName;
}

export function AttributeIcon({ def, color }: AttributeIconProps): ReactNode {
  const { colors } = useTheme();
  const semanticIcon = def.semanticType && ICONS_BY_SEMANTIC_TYPE[def.semanticType];
  const Icon = semanticIcon ?? ICONS_BY_TEMPLATE_DEF_ID[def.id] ?? ICONS_BY_TYPE[def.type];
  return <Icon size={20} color={colors[color]} />;
}
