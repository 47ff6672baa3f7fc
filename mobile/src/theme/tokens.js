export const colors = {
  page: '#020406',
  card: '#1B1C21',
  field: '#171A21',
  fieldBorder: '#5D6A7A',
  border: '#232A34',
  divider: '#141820',
  accent: '#17CBE8',
  onAccent: '#020406',
  wash: '#0D2931',
  avatar: '#1B2A3B',
  text: '#F8FAFC',
  soft: '#C8D8E8',
  muted: '#8A9AB0',
  danger: '#FC4C58',
  success: '#22C55E',
  warning: '#F59E0B',
  tabBar: '#132234',
  composer: '#0D1520',
  composerField: '#1A2435',
  incoming: '#2D3340',
  skeleton: '#1E2937',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const channelColors = {
  messenger: '#1877F2',
  telegram: '#1A82B5',
  tiktok: '#010101',
  whatsapp: '#188842',
};

/** For pills and banners. Each text is at 8:1 or better on its fill. */
export const tones = {
  cyan: { fill: '#133848', border: '#14C9E7', text: '#86EFFF' },
  orange: { fill: '#4A211E', border: '#F97316', text: '#FDBA74' },
  grey: { fill: '#2C3341', border: '#556070', text: '#D0D7E3' },
  green: { fill: '#1E4030', border: '#31C48D', text: '#9BF3C5' },
  note: { fill: '#2B2410', border: '#CA9A1B', text: '#FDE68A' },
  rose: { fill: '#3B1D24', border: '#FB7185', text: '#FDA4AF' },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radius = {
  tail: 4,
  field: 12,
  search: 16,
  card: 18,
  bubble: 20,
  button: 22,
  bar: 24,
  full: 999,
};

export const sizes = {
  target: 44,
  field: 52,
  tabBar: 68,
  column: 640,
  wide: 900,
  desk: 1200,
  short: 480,
  half: 280,
};

export const glow = { boxShadow: '0 6px 14px rgba(23, 203, 232, 0.35)' };
