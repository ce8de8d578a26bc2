import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import Repeat from 'lucide-react-native/icons/repeat';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { AppText } from '../components/AppText';
import { Card } from '../components/cards/Card';
import { AppPressable } from '../components/controls/AppPressable';
import { Icon } from '../components/Icon';
import { useTabBarLayout } from '../hooks/useTabBarLayout';
import { useStyles } from './TabBar.styles';
import { TabBarFade } from './TabBarFade';

/** At a larger scale, the longest label fills its tab on a 320 dp screen. */
const LABEL_MAX_FONT_SCALE = 1.15;

const TAB_ICONS: Record<string, LucideIcon> = {
  List: ListChecks,
  Map: MapIcon,
  Schedule: Repeat,
  Settings: Settings2,
};

/** iOS has no trait for the role `tab`, so VoiceOver would speak only the label. */
function getTabHint(index: number, tabCount: number): string | undefined {
  return Platform.OS === 'ios' ? `Tab ${index + 1} of ${tabCount}` : undefined;
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { bottomOffset } = useTabBarLayout();

  function pressTab(key: string, name: string): void {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <>
      {state.routes[state.index].name !== 'Map' && <TabBarFade />}
      <Card isFloating role="tablist" style={[styles.bar, { bottom: bottomOffset }]}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'onPrimaryContainer' : 'textSecondary';
          return (
            <AppPressable
              key={key}
              role="tab"
              accessibilityLabel={name}
              accessibilityHint={getTabHint(index, state.routes.length)}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={name}
              aria-selected={isSelected}
              onPress={() => pressTab(key, name)}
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
                maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
                numberOfLines={1}
              >
                {name}
              </AppText>
            </AppPressable>
          );
        })}
      </Card>
    </>
  );
}
