import { sizes } from '../../constants/theme';

export const deskSizes = window.matchMedia('(pointer: coarse)').matches ? sizes.byTouch : sizes.byMouse;
