export const colors = {
  page: '#000000',
  card: '#1A1A1A',
  input: '#111111',
  tabBar: '#181818',
  panel: '#04223A',
  banner: '#0B2633',
  border: '#333333',
  controlBorder: '#666666',
  accent: '#FFC107',
  accentFaint: 'rgba(255, 193, 7, 0.14)',
  accentRule: 'rgba(255, 193, 7, 0.35)',
  onAccent: '#000000',
  text: '#FFFFFF',
  secondary: '#CCCCCC',
  label: '#AAAAAA',
  disc: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.75)',
  paper: '#FFFFFF',
  success: '#4CAF50',
  info: '#2196F3',
  // Light enough to read as text on a card; `dangerFill` is dark enough to carry white text.
  danger: '#FF6B60',
  dangerFill: '#D32F2F',
};

const grey = { color: '#9E9E9E', text: '#BDBDBD' };
const red = { color: '#F44336', text: colors.danger };

/** `color` is for borders, dots and pins; `text` keeps 4.5:1 on every ground. */
export const statusLooks = {
  draft: { ...grey, icon: 'create-outline' },
  assigned: { ...grey, icon: 'person-outline' },
  offered: { ...grey, icon: 'people-outline' },
  accepted: { color: colors.info, text: '#64B5F6', icon: 'thumbs-up-outline' },
  in_progress: { color: colors.accent, text: colors.accent, icon: 'navigate-outline' },
  completed: { color: colors.success, text: '#66BB6A', icon: 'checkmark-circle-outline' },
  rejected: { ...red, icon: 'close-circle-outline' },
  failed: { ...red, icon: 'alert-circle-outline' },
  expired: { ...grey, icon: 'hourglass-outline' },
};

export const tones = {
  neutral: { ...grey, ground: colors.card, icon: 'information-circle-outline' },
  info: { ...statusLooks.accepted, ground: colors.panel, icon: 'information-circle-outline' },
  success: { ...statusLooks.completed, ground: '#0F2411' },
  warning: { ...statusLooks.in_progress, ground: '#261E04', icon: 'warning-outline' },
  danger: { ...statusLooks.failed, ground: '#2B100E' },
};

/** For a round's line and chip. None is a status colour, and neighbours differ most. */
export const roundColors = [
  '#B388FF',
  '#2EE6D6',
  '#FF7AC6',
  '#D4F06A',
  '#FFB08A',
  '#9BDCFF',
  '#E45CFF',
  '#A8F5C4',
  '#8C93FF',
  '#C9A06B',
];

export const radii = { control: 10, card: 16, dialog: 20, pill: 20, banner: 40, round: 999 };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const sizes = {
  target: 48,
  input: 50,
  content: 720,
  form: 440,
  wide: 1024,
  rail: 76,
  roomy: 360,
  tall: 700,
  byMouse: { control: 32, row: 30, typed: 14 },
  byTouch: { control: 44, row: 44, typed: 16 },
};

/** The most that large text multiplies a size. Like the platforms' own styles, what is already big grows less. */
export const textGrowth = { pinned: 1.3, title: 1.5, section: 1.8 };

// Each weight is its own family: Android ignores fontWeight on a bundled font.
export const fonts = {
  medium: 'Manrope_500Medium',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
};

export const type = {
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32, color: colors.text },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, color: colors.text },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, color: colors.text },
  strong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20, color: colors.text },
  body: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20, color: colors.text },
  secondary: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20, color: colors.secondary },
  cell: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18, color: colors.text },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16, color: colors.label },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
    color: colors.label,
  },
  input: { fontFamily: fonts.medium, fontSize: 16, color: colors.text },
};
