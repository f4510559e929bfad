export * from './accounts';
export * from './invitations';
export * from './permissions';
export * from './practice';
