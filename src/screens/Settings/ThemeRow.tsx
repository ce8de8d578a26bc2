import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactNode } from 'react';
import { LinkRow } from '../../components/cards/CardRow';
import { OptionDialog } from '../../components/dialogs/OptionDialog';
import { THEME_MODES, type ThemeMode } from '../../domain/settings';

const LABELS: Record<ThemeMode, string> = { system: 'System', light: 'Light', dark: 'Dark' };
const OPTIONS = THEME_MODES.map(value => ({ value, label: LABELS[value] }));

interface ThemeRowProps {
  value: ThemeMode;
  onChange(value: ThemeMode): void;
}

export function ThemeRow({ value, onChange }: ThemeRowProps): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon={SunMoon}
        title="Theme"
        value={LABELS[value]}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <OptionDialog
          title="Theme"
          options={OPTIONS}
          value={value}
          onSelect={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
