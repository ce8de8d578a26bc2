import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardRow } from '../../components/cards/CardRow';
import { AppPressable } from '../../components/controls/AppPressable';
import { ACCENTS, type Accent } from '../../domain/settings';
import { useDependencies } from '../../hooks/useDependencies';
import { getAccentSwatch } from '../../theme/palette';
import { useStyles } from './AccentRow.styles';

const LABELS: Record<Accent, string> = {
  emerald: 'Emerald',
  blue: 'Blue',
  purple: 'Purple',
  orange: 'Orange',
  pink: 'Pink',
};

interface AccentRowProps {
  value: Accent;
  onChange(value: Accent): void;
}

export function AccentRow({ value, onChange }: AccentRowProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useDependencies();

  function selectAccent(accent: Accent): void {
    haptics.trigger('selection');
    onChange(accent);
  }

  return (
    <CardRow icon={Palette} title="Colour" minTextWidth={56}>
      <View role="radiogroup" aria-label="Colour" style={styles.group}>
        {ACCENTS.map(accent => (
          <AppPressable
            key={accent}
            role="radio"
            accessibilityLabel={LABELS[accent]}
            aria-checked={accent === value}
            onPress={() => selectAccent(accent)}
            style={styles.target}
          >
            <View style={[styles.ring, accent === value && styles.selectedRing]}>
              <View style={[styles.swatch, { backgroundColor: getAccentSwatch(accent) }]} />
            </View>
          </AppPressable>
        ))}
      </View>
    </CardRow>
  );
}
