import { useCallback, type RefObject } from 'react';
import type { CarouselPanGesture, CarouselRef } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';
import { SPACE } from '../../ui/theme';

/** In points a second. */
const FLICK_SPEED = 300;

/**
 * Makes the carousel feel like the system's pagers: a flick turns one page, however short or hard it
 * is, and a drag up or down is left to the page. Give the result to `onConfigurePanGesture`.
 */
export function usePageGesture(carousel: RefObject<CarouselRef | null>, pageWidth: number) {
  return useCallback(
    (pan: CarouselPanGesture) => {
      function turnIfFlicked(distance: number, velocity: number) {
        const snapsThereAnyway = Math.abs(distance) >= pageWidth / 2;
        if (snapsThereAnyway || velocity * Math.sign(distance) < FLICK_SPEED) return;
        if (distance < 0) carousel.current?.next();
        else carousel.current?.prev();
      }

      pan.activeOffsetX([-SPACE.m, SPACE.m]).failOffsetY([-SPACE.l, SPACE.l]);
      pan.config.touchAction = 'pan-y';
      pan.onEnd(({ translationX, velocityX }) => {
        'worklet';
        scheduleOnRN(turnIfFlicked, translationX, velocityX);
      });
    },
    [carousel, pageWidth],
  );
}
