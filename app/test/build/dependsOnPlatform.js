/** Whether Babel's output can differ between iOS and Android: Expo's preset inlines these two and no more. */
module.exports = (source) => /\b(Platform|EXPO_OS)\b/.test(source);
