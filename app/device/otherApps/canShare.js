export const canShare = true;
