import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Music from 'lucide-react-native/icons/music';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/cards/Card';
import { LinkRow, SwitchRow } from '../../components/cards/CardRow';
import { Section } from '../../components/cards/Section';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCommit } from '../../hooks/useCommit';
import type { TabScreenProps } from '../../navigation/routes';
import { selectSettings } from '../../redux/slices/settingsSlice';
import { editSettings } from '../../redux/thunks/settingsThunks';
import { useDiagnosis } from '../Diagnostics/useDiagnosis';
import { STATUS_APPEARANCES } from '../Diagnostics/statusAppearance';
import { SOUND_LABELS } from '../Sound/soundLabels';
import { AccentRow } from './AccentRow';
import { LocationAccessRow } from './LocationAccessRow';
import { ThemeRow } from './ThemeRow';
import { VibrationRow } from './VibrationRow';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactNode {
  const commit = useCommit();
  const settings = useAppSelector(selectSettings);
  const summary = useDiagnosis()?.summary;

  return (
    <>
      <TabHeader title="Settings" subtitle="Your tasks stay on this phone" />
      <ScrollContent isInTab>
        <Section label="Arrival alerts">
          <RowGroup>
            <LinkRow
              {...STATUS_APPEARANCES[summary?.status ?? 'unused']}
              title="Alert check"
              value={summary?.shortText}
              onPress={() => navigation.navigate('Diagnostics')}
            />
            <LocationAccessRow />
            <LinkRow
              icon={Music}
              title="Sound"
              value={SOUND_LABELS[settings.soundId].name}
              onPress={() => navigation.navigate('Sound')}
            />
            <VibrationRow
              value={settings.vibrationPattern}
              onChange={vibrationPattern => commit(editSettings({ vibrationPattern }))}
            />
          </RowGroup>
        </Section>

        <Section label="Appearance">
          <RowGroup>
            <ThemeRow
              value={settings.themeMode}
              onChange={themeMode => commit(editSettings({ themeMode }))}
            />
            <AccentRow
              value={settings.accent}
              onChange={accent => commit(editSettings({ accent }))}
            />
            <SwitchRow
              icon={LayoutGrid}
              title="Show done tasks on widget"
              isOn={settings.widgetShowDone}
              onChange={widgetShowDone => commit(editSettings({ widgetShowDone }))}
            />
          </RowGroup>
        </Section>

        <Section label="Your data">
          <RowGroup>
            <LinkRow
              icon={DatabaseBackup}
              title="Back up and restore"
              onPress={() => navigation.navigate('Backup')}
            />
            <SwitchRow
              icon={Gauge}
              title="Share anonymous performance data"
              subtitle="Only timings, app version and phone model"
              isOn={settings.analyticsEnabled}
              onChange={analyticsEnabled => commit(editSettings({ analyticsEnabled }))}
            />
            <LinkRow icon={Info} title="About" onPress={() => navigation.navigate('About')} />
          </RowGroup>
        </Section>
      </ScrollContent>
    </>
  );
}
