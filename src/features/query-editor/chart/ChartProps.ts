import type { ChartPoint } from './chartData';

export interface ChartProps {
  points: ChartPoint[];
  width: number;
  /** Rounds a value for a label or an axis. */
  formatValue(value: number): string;
}
