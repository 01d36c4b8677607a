import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import type { Turn } from '../../domain/table';
import { Divider } from '../../ui/divider';
import { TextScale } from '../../ui/text-scale';
import { CONTENT_COLUMN, SPACE, TEXT_SCALE } from '../../ui/theme';
import { usePageGesture } from './use-page-gesture';
import type { Paging } from './use-paging';

/** The carousel counts the page in view, so this draws one more on either side. */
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
  const carousel = useRef<CarouselRef>(null);
  const configureGesture = usePageGesture(carousel, width);
  const pages = useMemo(() => [...turns], [turns]);

  // Without an animation, the page keeps up with a dragged slider and with quick taps.
  useEffect(() => {
    carousel.current?.scrollTo({ index: turn, animated: false });
  }, [turn]);

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.header}
        contentContainerStyle={styles.headerContent}
      >
        <TextScale most={TEXT_SCALE.bar}>{header}</TextScale>
      </ScrollView>
      <Divider />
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
        snapMomentum={0}
        // A flick that bounces off the first or last page would never be reported.
        overscrollEnabled={false}
        animation={SNAP}
        onConfigurePanGesture={configureGesture}
        onSnapToItem={goTo}
        style={styles.pages}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 0, maxHeight: '35%' },
  headerContent: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.s,
    gap: SPACE.xs,
  },
  pages: { flex: 1 },
});
