import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { IconButton } from '../controls/IconButton';
import { ScrollContent } from './ScrollContent';
import { TitleBar } from './TitleBar';

/** A pushed screen: a back button, a title and scrolling content. */
export function PageLayout({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <TitleBar
        title={title}
        leading={
          <IconButton
            variant="surface"
            icon={ChevronLeft}
            accessibilityLabel="Back"
            onPress={navigation.goBack}
          />
        }
      />
      <ScrollContent>{children}</ScrollContent>
    </>
  );
}
