export * from './accounts';
export * from './guardians';
export * from './invitations';
export * from './permissions';
export * from './practice';
