export * from './kind';
export * from './schema';
export { mayDropNote, replacedNotesOf } from './notes';
