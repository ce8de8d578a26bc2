import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from '../../components/cards/Card';
import { Section } from '../../components/cards/Section';
import { NotificationBanner } from '../../components/feedback/NotificationBanner';
import { PageLayout } from '../../components/layout/PageLayout';
import { SOUND_IDS, type SoundId } from '../../domain/settings';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCommit } from '../../hooks/useCommit';
import { useDependencies } from '../../hooks/useDependencies';
import { useTestAlert } from '../../hooks/useTestAlert';
import { selectSettings } from '../../redux/slices/settingsSlice';
import { editSettings } from '../../redux/thunks/settingsThunks';
import { SoundRow } from './SoundRow';

export function SoundScreen(): ReactNode {
  const commit = useCommit();
  const { haptics } = useDependencies();
  const settings = useAppSelector(selectSettings);
  const { result, sendTestAlert } = useTestAlert();

  async function selectSound(soundId: SoundId): Promise<void> {
    haptics.trigger('selection');
    const { isSaved } = await commit(editSettings({ soundId }));
    if (isSaved) {
      await sendTestAlert();
    }
  }

  return (
    <PageLayout title="Sound">
      {result && <NotificationBanner />}
      <Section
        label="Alert sound"
        footnote="Tap a sound to hear it as a test alert. Place reminders and timed reminders both use it."
      >
        <View role="radiogroup" aria-label="Alert sound">
          <RowGroup>
            {SOUND_IDS.map(soundId => (
              <SoundRow
                key={soundId}
                soundId={soundId}
                isSelected={soundId === settings.soundId}
                onPress={() => selectSound(soundId)}
              />
            ))}
          </RowGroup>
        </View>
      </Section>
    </PageLayout>
  );
}
