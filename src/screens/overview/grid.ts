import type { Animated } from 'react-native';
import type { RotationTable } from '../../domain/table';
import type { Geometry } from './geometry';

/** What every row of the whole-table view needs. */
export type Grid = { table: RotationTable; geometry: Geometry; scrollX: Animated.Value };
