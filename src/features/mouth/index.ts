export { MouthCorrection } from './mouth-correction';
export { MouthPlate } from './mouth-plate';
