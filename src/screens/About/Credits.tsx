import Blocks from 'lucide-react-native/icons/blocks';
import Globe from 'lucide-react-native/icons/globe';
import Plane from 'lucide-react-native/icons/plane';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/cards/Card';
import { CardRow } from '../../components/cards/CardRow';
import { Section } from '../../components/cards/Section';
import { useDependencies } from '../../hooks/useDependencies';
import { LibraryList } from './LibraryList';

export function Credits(): ReactNode {
  const { platform } = useDependencies().deviceInfo;
  return (
    <Section label="Credits">
      <RowGroup>
        <CardRow
          icon={Type}
          title="Figtree"
          subtitle="Typeface © 2022 The Figtree Project Authors. SIL Open Font License 1.1."
        />
        <CardRow
          icon={Globe}
          title="GeoNames"
          subtitle="Towns and districts, filtered from geonames.org. CC BY 4.0: creativecommons.org/licenses/by/4.0"
        />
        <CardRow
          icon={Plane}
          title="OurAirports"
          subtitle="Airports and countries, from ourairports.com. Public domain."
        />
        {platform === 'android' && (
          <CardRow
            icon={Blocks}
            title="Android libraries"
            subtitle="AndroidX, Kotlin and Guava: Apache-2.0. Google Play services: Google’s own terms."
          />
        )}
        <LibraryList />
      </RowGroup>
    </Section>
  );
}
