export { CloseUpScreen } from './CloseUpScreen';
export { densityOf } from './DensityCard';
export { NewCloseUpScreen } from './NewCloseUpScreen';
