export * from './alignment';
export * from './counting';
export type { GreyImage } from './edges';
export * from './files';
export * from './findAlignment';
export { SPAN, toCorner, toPoint, type Corner } from './geometry';
export * from './photoCheck';
export * from './tracing';
