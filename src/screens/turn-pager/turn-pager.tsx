import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import type { Turn } from '../../domain/table';
import { SIZE, SPACE } from '../../ui/theme';
import { useLargeText } from '../../ui/use-large-text';
import type { Paging } from './use-paging';

/** The page in view, and one on either side. */
const PAGES_EACH_WAY = 2;
const SNAP = { type: 'timing', duration: 220 } as const;

type Props = {
  turns: readonly Turn[];
  paging: Paging;
  /** What concerns the whole table. It stays above the pages, and scrolls rather than crowd them. */
  header: ReactNode;
  renderPage(turn: Turn): ReactElement;
};

export function TurnPager({ turns, paging: { turn, goTo }, header, renderPage }: Props) {
  const { width } = useWindowDimensions();
  const largeText = useLargeText();
  const carousel = useRef<CarouselRef>(null);
  const pages = useMemo(() => [...turns], [turns]);

  // Without an animation, the page keeps up with a dragged slider and with quick taps.
  useEffect(() => carousel.current?.scrollTo({ index: turn, animated: false }), [turn]);

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.header, { maxHeight: largeText ? '22%' : '35%' }]}
        contentContainerStyle={styles.headerContent}
      >
        {header}
      </ScrollView>
      <Carousel
        // When the number of turns changes, a new carousel starts at the turn in view.
        key={turns.length}
        ref={carousel}
        data={pages}
        defaultIndex={turn}
        renderItem={({ item }) => renderPage(item)}
        renderWindowSize={PAGES_EACH_WAY}
        itemSize={width}
        // In the default mode, a long, slow drag springs back.
        snapMode="nearest"
        snapMomentum={0.1}
        // A flick that bounces off the first or last page would never be reported.
        overscrollEnabled={false}
        animation={SNAP}
        onConfigurePanGesture={leaveVerticalDrags}
        onSnapToItem={goTo}
        style={styles.pages}
      />
    </>
  );
}

function leaveVerticalDrags(pan: CarouselPanGesture) {
  pan.activeOffsetX([-SPACE.m, SPACE.m]).failOffsetY([-SPACE.l, SPACE.l]);
  pan.config.touchAction = 'pan-y';
}

const styles = StyleSheet.create({
  header: { flexGrow: 0 },
  headerContent: {
    width: '100%',
    maxWidth: SIZE.content,
    alignSelf: 'center',
    paddingHorizontal: SPACE.l,
    gap: SPACE.s,
  },
  pages: { flex: 1 },
});
