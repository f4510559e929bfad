export * from './accounts';
export * from './audit';
export * from './guardians';
export * from './invitations';
export * from './members';
export * from './permissions';
export * from './practice';
export * from './secondFactor';
