import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './CardSegment.styles';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card in a virtualised list. It includes the screen's gutters. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.shadowClip,
        isFirst && styles.firstShadowClip,
        isLast && styles.lastShadowClip,
      ]}
    >
      <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
        {children}
      </View>
    </View>
  );
}
