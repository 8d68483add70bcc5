import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { t } from '@/infrastructure/localization/translate';

const MAX_ZOOM_SCALE = 10;
const DOUBLE_TAP_ZOOM_SCALE = 3;

/** Fits a photo to its parent. The scroll view provides pinching and panning. */
export function ZoomablePhoto({ uri }: { uri: string }): ReactElement {
  const [scrollView, setScrollView] = useState<ScrollView | null>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const [isDamaged, setIsDamaged] = useState(false);

  function toggleZoom({ x, y }: { x: number; y: number }): void {
    const scale = isZoomed ? 1 : DOUBLE_TAP_ZOOM_SCALE;
    const width = size.width / scale;
    const height = size.height / scale;
    const area = { x: x - width / 2, y: y - height / 2, width, height, animated: true };
    scrollView?.scrollResponderZoomTo(area);
  }

  if (isDamaged) {
    return (
      <Screen>
        <EmptyState
          icon="image-broken-variant"
          title={t('attachments.damagedPhoto.title')}
          message={t('attachments.damagedPhoto.message')}
        />
      </Screen>
    );
  }
  return (
    <ScrollView
      ref={setScrollView}
      maximumZoomScale={MAX_ZOOM_SCALE}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      onScroll={({ nativeEvent }) => setIsZoomed(nativeEvent.zoomScale > 1)}
      scrollEventThrottle={100}
    >
      <GestureDetector gesture={Gesture.Tap().numberOfTaps(2).runOnJS(true).onStart(toggleZoom)}>
        <View collapsable={false} style={size}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={t('attachments.viewer.photo')}
            contentFit="contain"
            allowDownscaling={false}
            cachePolicy="none"
            onError={() => setIsDamaged(true)}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </GestureDetector>
    </ScrollView>
  );
}
