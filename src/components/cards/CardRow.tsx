import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { Tone } from '../../theme/tones';
import { AppText } from '../AppText';
import { AppPressable } from '../controls/AppPressable';
import { Switch } from '../controls/Switch';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { useStyles } from './CardRow.styles';

interface RowContent {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle?: string;
}

interface CardRowProps extends RowContent {
  /** At a font scale of 1. */
  minTextWidth?: number;
  /** The control at the row's end. It moves below the text if it leaves less than `minTextWidth`. */
  children?: ReactNode;
  /** An icon after `children`. It stays at the row's end at any font scale. */
  accessory?: ReactNode;
}

export function CardRow({
  icon,
  tone,
  title,
  subtitle,
  minTextWidth = 96,
  children,
  accessory,
}: CardRowProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const hasTile = !useHasLargeText();
  return (
    <View style={styles.row}>
      {hasTile && <IconTile icon={icon} tone={tone} />}
      <View style={[styles.content, hasTile && styles.contentAfterTile]}>
        <View style={[styles.text, { flexBasis: minTextWidth * fontScale }]}>
          <AppText variant="row">{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </View>
      {accessory}
    </View>
  );
}

/** A row that opens a screen or a dialog, and shows the current `value`. */
export function LinkRow({
  value,
  onPress,
  ...content
}: RowContent & { value?: string; onPress(): void }): ReactNode {
  const styles = useStyles();
  const label = [content.title, content.subtitle, value].filter(Boolean).join(', ');
  return (
    <AppPressable accessibilityLabel={label} onPress={() => onPress()}>
      <CardRow {...content} accessory={<Icon icon={ChevronRight} size={18} />}>
        {value !== undefined && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={1} style={styles.value}>
            {value}
          </AppText>
        )}
      </CardRow>
    </AppPressable>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...content
}: RowContent & { isOn: boolean; onChange(isOn: boolean): void }): ReactNode {
  return (
    <CardRow {...content}>
      <Switch accessibilityLabel={content.title} isOn={isOn} onChange={onChange} />
    </CardRow>
  );
}
