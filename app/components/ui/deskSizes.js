import { sizes } from '../../constants/theme';

/** How high `dense` controls and a table's rows are. A tablet is worked by touch. */
export const deskSizes = sizes.byTouch;
