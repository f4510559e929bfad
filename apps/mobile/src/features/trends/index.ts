export * from './TrendCards';
export * from './TrendChart';
