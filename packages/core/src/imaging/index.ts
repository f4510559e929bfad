export * from './alignment';
export * from './counting';
export type { GreyImage } from './edges';
export * from './files';
export * from './findAlignment';
export { toCorner, toPoint, type Corner } from './geometry';
export * from './photoCheck';
export * from './tracing';
