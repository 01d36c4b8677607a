import type { DroppedPin } from '../domain/pins';
import type { RotationTable } from '../domain/table';

export type Plan = Readonly<{ table: RotationTable; droppedPins: readonly DroppedPin[] }>;
