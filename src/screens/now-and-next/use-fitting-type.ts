import { useRef, useState } from 'react';
import type { ScrollViewProps, TextStyle } from 'react-native';
import { TYPE } from '../../ui/theme';

/** Fractions of poster size for the names in each line-up, largest first. */
const SMALLEST = { now: 0.65, next: 0.525 };
const SCALES = [
  { now: 1, next: 0.8 },
  { now: 0.95, next: 0.65 },
  { now: 0.85, next: 0.6 },
  { now: 0.75, next: 0.6 },
  { now: 0.7, next: 0.55 },
  SMALLEST,
];

/**
 * The largest type in which both line-ups fit a scroll view, which takes `measuring` as props.
 * It only ever shrinks, so that names don't jump in size from one turn to the next.
 */
export function useFittingType() {
  const [step, setStep] = useState(0);
  const heights = useRef({ room: 0, content: 0 });
  const scale = SCALES[step] ?? SMALLEST;

  function measured(changes: Partial<typeof heights.current>) {
    heights.current = { ...heights.current, ...changes };
    const { room, content } = heights.current;
    if (room > 0 && overflows(content, room) && scale !== SMALLEST) setStep(step + 1);
  }

  // The room shrinks once the native header is measured. Content that only stretched to fill the
  // old room reports its new height a moment later.
  function roomMeasured(room: number) {
    const { content, room: oldRoom } = heights.current;
    measured(overflows(content, oldRoom) ? { room } : { room, content: 0 });
  }

  const measuring: ScrollViewProps = {
    onLayout: (event) => roomMeasured(event.nativeEvent.layout.height),
    onContentSizeChange: (_width, content) => measured({ content }),
  };
  return { nowType: posterType(scale.now), nextType: posterType(scale.next), measuring };
}

function overflows(content: number, room: number): boolean {
  return Math.floor(content) > Math.ceil(room);
}

function posterType(scale: number): TextStyle {
  const { fontSize, lineHeight, fontWeight } = TYPE.poster;
  return { fontSize: fontSize * scale, lineHeight: Math.ceil(lineHeight * scale), fontWeight };
}
