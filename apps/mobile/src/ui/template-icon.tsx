import type { Template } from '@planner/core/model/types';
import type { LucideIcon } from 'lucide-react-native';
import Hammer from 'lucide-react-native/icons/hammer';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListTree from 'lucide-react-native/icons/list-tree';
import Plane from 'lucide-react-native/icons/plane';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTintedBackground, useTheme } from './theme';

const TEMPLATE_ICONS: Record<Template, LucideIcon> = {
  blank: ListTree,
  shopping: ShoppingBasket,
  travel: Plane,
  brain: Lightbulb,
  bom: Hammer,
};

interface TemplateIconProps {
  template: Template;
  size?: number;
}

export function TemplateIcon({ template, size = 40 }: TemplateIconProps): ReactNode {
  const tint = useTheme().templateTints[template];
  const Icon = TEMPLATE_ICONS[template];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: getTintedBackground(tint),
        },
      ]}
    >
      <Icon size={Math.round(size * 0.54)} color={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
