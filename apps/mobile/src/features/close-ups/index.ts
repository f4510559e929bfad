export { CloseUpScreen } from './CloseUpScreen';
export { NewCloseUpScreen } from './NewCloseUpScreen';
