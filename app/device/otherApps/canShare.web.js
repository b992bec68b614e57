export const canShare = 'share' in navigator;
