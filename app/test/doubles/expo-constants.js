const expoConfig = { extra: {} };

export default { expoConfig };

export function resetDouble() {
  expoConfig.extra = {};
}
