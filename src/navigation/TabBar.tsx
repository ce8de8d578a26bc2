import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import Repeat from 'lucide-react-native/icons/repeat';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { AppPressable } from '../components/AppPressable';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { useTabBarLayout } from '../hooks/useTabBarLayout';
import { CHROME_MAX_FONT_SCALE } from '../theme/tokens';
import { useStyles } from './TabBar.styles';

const TAB_ICONS: Record<string, LucideIcon> = {
  List: ListChecks,
  Map: MapIcon,
  Schedule: Repeat,
  Settings: Settings2,
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { bottomOffset } = useTabBarLayout();

  return (
    <Card isFloating role="tablist" style={[styles.bar, { bottom: bottomOffset }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'onPrimaryContainer' : 'textSecondary';
        return (
          <AppPressable
            key={key}
            role="tab"
            accessibilityLabel={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon
              icon={TAB_ICONS[name]}
              color={color}
              size={22}
              strokeWidth={isSelected ? 2.3 : 2}
            />
            <AppText
              variant="badge"
              color={color}
              maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
              numberOfLines={1}
            >
              {name}
            </AppText>
          </AppPressable>
        );
      })}
    </Card>
  );
}
