import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Checkmark } from '../../../components/controls/Checkmark';
import { TEXT_VARIANTS } from '../../../theme/tokens';
import { useStyles } from './TaskRow.styles';

/** Centred on the first line of the title, at any font scale. */
export function RowCheckmark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  const height = TEXT_VARIANTS.row.lineHeight * useWindowDimensions().fontScale;
  return (
    <View style={[styles.checkmark, { height }]}>
      <Checkmark isChecked={isChecked} />
    </View>
  );
}
