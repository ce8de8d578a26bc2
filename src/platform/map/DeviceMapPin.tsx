import type { ReactNode } from 'react';
import { Image, Platform } from 'react-native';
import { Circle, Marker } from 'react-native-maps';
import { useTheme } from '../../theme/ThemeProvider';
import type { MapPin, MapViewProps } from './MapViewProps';
import { PIN_IMAGES, PIN_SIZES } from './pinImages';

/** 20% opacity, as the suffix of a hexadecimal colour. */
const FILL_ALPHA = '33';
const STROKE_WIDTH = 2;

interface DeviceMapPinProps extends Pick<MapViewProps, 'onPinPress' | 'onPinDragEnd'> {
  pin: MapPin;
}

export function DeviceMapPin({ pin, onPinPress, onPinDragEnd }: DeviceMapPinProps): ReactNode {
  const { accent, colors, colorScheme } = useTheme();
  const coordinate = { latitude: pin.latitude, longitude: pin.longitude };
  const variant = pin.isSelected ? 'selected' : 'normal';
  const size = PIN_SIZES[variant];
  const image = PIN_IMAGES[`${pin.isFilled ? accent : 'off'}-${colorScheme}-${variant}`];

  // Android clips a marker's child views. On iOS, the `image` prop loads through the legacy bridge
  // and draws nothing.
  const imageProps =
    Platform.OS === 'ios'
      ? {
          centerOffset: { x: 0, y: -size.height / 2 },
          children: (
            <Image
              source={image}
              style={size}
              accessible
              accessibilityRole={onPinPress ? 'button' : 'image'}
              accessibilityLabel={pin.label}
            />
          ),
        }
      : { image, anchor: { x: 0.5, y: 1 }, accessibilityLabel: pin.label };

  return (
    <>
      <Circle
        center={coordinate}
        radius={pin.radiusM}
        strokeWidth={STROKE_WIDTH}
        strokeColor={pin.isFilled ? colors.primary : colors.outline}
        fillColor={pin.isFilled ? `${colors.primary}${FILL_ALPHA}` : 'transparent'}
      />
      <Marker
        key={variant}
        coordinate={coordinate}
        zIndex={pin.isSelected ? 1 : 0}
        draggable={onPinDragEnd !== undefined}
        stopPropagation
        onPress={() => onPinPress?.(pin.id)}
        onDragEnd={event => onPinDragEnd?.(event.nativeEvent.coordinate)}
        {...imageProps}
      />
    </>
  );
}
